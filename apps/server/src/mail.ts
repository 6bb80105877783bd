import { createTransport } from 'nodemailer';
import type { Context } from './context';

/** The library would wait ten minutes for a server that has fallen silent. */
const TIMEOUT_MS = 30_000;

/** SMTP's 5xx to an address or a message is final. To a sign-in it is not, since the operator can mend that. */
function isRefusedForGood({ code = '', responseCode = 0 }: { code?: string; responseCode?: number }): boolean {
  return ['EENVELOPE', 'EMESSAGE'].includes(code) && responseCode >= 500;
}

/** Does nothing on a server without mail. Call it from a job: it throws when another try may help. */
export async function sendMail(
  { config, log, site }: Pick<Context, 'config' | 'log' | 'site'>,
  { to, subject, text }: { to: string; subject: string; text: string },
): Promise<void> {
  if (!config.SMTP_URL) return;
  const url = new URL(config.SMTP_URL);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(TIMEOUT_MS));
  }
  const message = {
    from: config.MAIL_FROM ?? { name: 'Tethered Gallery', address: `no-reply@${new URL(site.url).hostname}` },
    to: { name: '', address: to },
    subject,
    text,
  };
  try {
    await createTransport(url.href).sendMail(message);
  } catch (err) {
    if (!isRefusedForGood(err as object)) throw err;
    log.error({ err }, 'the mail server refused a message');
  }
}
