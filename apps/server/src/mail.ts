import { createTransport } from 'nodemailer';
import type { Context } from './context';

/** The library would wait ten minutes for a server that has fallen silent. */
const TIMEOUT_MS = 30_000;

/** Does nothing on a server without mail. Call it from a job, which tries again when the mail server refuses. */
export async function sendMail(
  { config, site }: Pick<Context, 'config' | 'site'>,
  { to, subject, text }: { to: string; subject: string; text: string },
): Promise<void> {
  if (!config.SMTP_URL) return;
  const url = new URL(config.SMTP_URL);
  for (const name of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(TIMEOUT_MS));
  }
  await createTransport(url.href).sendMail({
    from: config.MAIL_FROM ?? { name: 'Tethered Gallery', address: `no-reply@${new URL(site.url).hostname}` },
    to: { name: '', address: to },
    subject,
    text,
  });
}
