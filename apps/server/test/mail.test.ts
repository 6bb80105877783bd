// What a job is told to try again. accounts.test.ts follows a reset link through such troubles.
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sendMail } from '../src/mail';
import { startMailServer } from './support/mail';

function send(SMTP_URL: string, error = vi.fn()) {
  const context: any = { config: { SMTP_URL }, log: { error }, site: { url: 'https://photos.example.com' } };
  return sendMail(context, { to: 'ana@example.com', subject: 'Picks', text: 'Ready' });
}

test('a passing refusal is tried again, and a final one is logged and given up', async () => {
  const mail = await startMailServer();
  onTestFinished(mail.close);
  mail.troubles.push('refuse', 'refuse for good');
  await expect(send(mail.url)).rejects.toMatchObject({ responseCode: 450 });
  const logged = vi.fn();
  await send(mail.url, logged);
  expect(logged.mock.calls[0][0].err.responseCode).toBe(550);
  expect(mail.messages).toEqual([]);
});

test('a server that never greets is tried again, and so is one that is down', async () => {
  const silent = createServer((socket) => socket.resume()).listen(0, '127.0.0.1');
  await once(silent, 'listening');
  const url = `smtp://127.0.0.1:${(silent.address() as AddressInfo).port}?greetingTimeout=200`;
  await expect(send(url)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  await once(silent.close(), 'close');
  await expect(send(url)).rejects.toThrow('ECONNREFUSED');
});
