export interface CameraAddress {
  host: string;
  /** The brand's own port when absent. */
  port?: number;
}

const MAX_PORT = 65535;
const MAX_OCTET = 255;

export function parseIpv4(text: string): number[] | null {
  const octets = /^\d{1,3}(\.\d{1,3}){3}$/.test(text) ? text.split('.').map(Number) : null;
  return octets?.every((octet) => octet <= MAX_OCTET) ? octets : null;
}

/**
 * Reads an address as people copy it from a camera's screen. Cameras pad with zeros (192.168.001.010), which a
 * resolver would take for octal, and some phone keypads offer only a comma.
 */
export function parseAddress(typed: string): CameraAddress | null {
  const text = typed.replace(/\s+/g, '').replace(/,/g, '.').toLowerCase();
  const match = /^(?:[a-z]+:\/\/)?([a-z0-9][a-z0-9.-]{0,252})(?::(\d{1,5}))?\/?$/.exec(text);
  if (!match) return null;
  const [, name = '', digits] = match;
  const host = /^[\d.]+$/.test(name) ? parseIpv4(name)?.join('.') : name;
  if (!host) return null;
  if (digits === undefined) return { host };
  const port = Number(digits);
  return port >= 1 && port <= MAX_PORT ? { host, port } : null;
}

export function formatAddress({ host, port }: CameraAddress): string {
  return port === undefined ? host : `${host}:${port}`;
}

/** The `Name: value` lines of SSDP and of Fujifilm's announcements, by lower-case name. */
export function parseHeaders(text: string): Map<string, string> {
  const headers = new Map<string, string>();
  for (const line of text.split('\n')) {
    const colon = line.indexOf(':');
    if (colon > 0) headers.set(line.slice(0, colon).trim().toLowerCase(), line.slice(colon + 1).trim());
  }
  return headers;
}
