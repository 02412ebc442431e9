import { networkInterfaces } from 'node:os';
import { readConfig } from '../config';
import { isEveryAddress } from '../http/listen';
import { startServer } from '../main';
import { exitWithFailure } from './failure';

/** Serves until SIGINT or SIGTERM. A failure to start ends the process with a one-line cause. */
export async function serve(env = process.env) {
  try {
    const config = readConfig(env);
    const starting = startServer(config);

    // npm passes a Ctrl+C on, so the same signal may come twice, or come during the start.
    let stopping: Promise<never> | undefined;
    const stop = () => {
      stopping ??= starting
        .then((server) => server.close())
        .then(() => process.exit(0), exitWithFailure);
    };
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stop);

    const server = await starting;
    const lanUrl = isEveryAddress(config.host) ? onLocalNetwork(server.url) : undefined;
    console.log(`Flashcard Quiz is running at ${server.url}`);
    if (lanUrl) console.log(`On this network: ${lanUrl}`);
    return { ...server, lanUrl };
  } catch (error) {
    exitWithFailure(error);
  }
}

function onLocalNetwork(url: string): string | undefined {
  const card = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return card && `http://${card.address}:${new URL(url).port}`;
}
