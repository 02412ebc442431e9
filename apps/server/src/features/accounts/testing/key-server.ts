import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

export const GOOGLE_CLIENT_ID = 'web.apps.example';

/** Stands in for Google: publishes one key and signs ID tokens with it. */
export async function startKeyServer() {
  const newKey = async () => ({ kid: randomUUID(), ...(await generateKeyPair('RS256')) });
  let key = await newKey();

  const server = createServer(async (_, response) => {
    if (keyServer.isDown) return void response.writeHead(503).end();
    const jwk = { ...(await exportJWK(key.publicKey)), kid: key.kid, alg: 'RS256', use: 'sig' };
    response.setHeader('content-type', 'application/json').end(JSON.stringify({ keys: [jwk] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const keyServer = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    isDown: false,
    sign: (claims = {}, { alg = 'RS256', signingKey = key.privateKey as any } = {}) =>
      new SignJWT({
        iss: 'https://accounts.google.com',
        aud: GOOGLE_CLIENT_ID,
        sub: '1001',
        name: 'Maria Clara',
        exp: Math.floor(Date.now() / 1000) + 3600,
        ...claims,
      })
        .setProtectedHeader({ alg, kid: key.kid })
        .sign(signingKey),
    rotate: async () => void (key = await newKey()),
    close: () => void server.close().closeAllConnections(),
  };
  return keyServer;
}
