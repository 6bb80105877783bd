import { z } from 'zod';

const PRIVATE_IPV4 = /^(10\.\d+|127\.\d+|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_IPV6 = /^\[(::1\]|f[cd][\da-f]{2}:|fe80:)/;
const LOCAL_NAME = /^[a-z\d-]+(\.local)?$/;

const isLocal = (host: string): boolean => [PRIVATE_IPV4, PRIVATE_IPV6, LOCAL_NAME].some((form) => form.test(host));

function parseUrl(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/**
 * A server's address as people type or paste it, reduced to its origin. Android cannot limit plain HTTP to a range of
 * addresses, so this rule is what keeps passwords off the open internet.
 */
export const serverField = z.string().transform((typed, context) => {
  const text = typed.trim().toLowerCase();
  const hasScheme = text.includes('://');
  const url = /\s/.test(text) ? null : parseUrl(hasScheme ? text : `http://${text}`);
  const refuse = (message: string): never => {
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  };
  if (!url || !/^https?:$/.test(url.protocol) || url.username) {
    return refuse('Enter the address that your server shows, such as 192.168.1.20:4780.');
  }
  if (url.protocol === 'https:' || isLocal(url.hostname)) return url.origin;
  return hasScheme
    ? refuse('Use https for a server that is not on your local network.')
    : new URL(`https://${url.host}`).origin;
});
