import { SECOND } from '@flashcard-quiz/core/time';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';
import type { Config } from '../config';

const GRACE = 3 * SECOND;

export const isEveryAddress = (host: string) => host === '0.0.0.0' || host === '::';

export async function listen(app: RequestListener, { host, port }: Config) {
  // Longer than the gap between a device's polls, which then need no new handshake.
  const server = createServer({ keepAliveTimeout: 150 * SECOND }, app).listen(port, host);
  await once(server, 'listening').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(
      cause.code === 'EADDRINUSE'
        ? `Port ${port} is taken. Stop the program that uses it, or set PORT to another number.`
        : `Couldn't listen on ${host}, port ${port} (${cause.code}). Check HOST and PORT.`,
    );
  });

  async function close() {
    const closed = new Promise((resolve) => server.close(resolve));
    const sweep = setInterval(() => server.closeIdleConnections(), 20);
    const deadline = setTimeout(() => server.closeAllConnections(), GRACE);
    await closed;
    clearInterval(sweep);
    clearTimeout(deadline);
  }

  const name = isEveryAddress(host) ? '127.0.0.1' : host;
  const address = server.address() as AddressInfo;
  return { url: `http://${isIPv6(name) ? `[${name}]` : name}:${address.port}`, close };
}
