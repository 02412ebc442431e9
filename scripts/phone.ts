import { serve } from '@flashcard-quiz/server/cli/serve';
import { runExpo } from './expo';
import { buildWebsite } from './website';

await buildWebsite();
// The phone comes in over Wi-Fi, so the server must listen beyond this computer.
const server = await serve({ HOST: '0.0.0.0', ...process.env });
try {
  await runExpo(['start', '--go', '--lan'], { EXPO_PUBLIC_SERVER_PORT: new URL(server.url).port });
} finally {
  await server.close();
}
