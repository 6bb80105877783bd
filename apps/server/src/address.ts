import { networkInterfaces } from 'node:os';

/** The address at which other devices can reach a server that listens on `host`. */
export function reachableUrl(host: string, port: number): string {
  if (host === '0.0.0.0' || host === '::') {
    const addresses = Object.values(networkInterfaces()).flatMap((list) => list ?? []);
    const local = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
    return `http://${local?.address ?? '127.0.0.1'}:${port}`;
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}
