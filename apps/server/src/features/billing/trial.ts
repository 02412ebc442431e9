import type { IncomingHttpHeaders } from 'node:http';
import type { Config } from '../../config';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;
const FORWARDING_HEADER = /forwarded|^via$|-ip$/;

/** Someone trying the server on their own machine. Behind a proxy, every caller looks like that. */
export function isTrial(
  { publicUrl, trustedProxies }: Pick<Config, 'publicUrl' | 'trustedProxies'>,
  { socket, headers }: { socket: { remoteAddress?: string }; headers: IncomingHttpHeaders },
): boolean {
  const isForwarded = Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));
  if (publicUrl || trustedProxies > 0 || isForwarded) return false;
  return LOOPBACK.test(socket.remoteAddress ?? '');
}
