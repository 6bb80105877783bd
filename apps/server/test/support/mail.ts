import type { AddressInfo } from 'node:net';
import PostalMime from 'postal-mime';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { until } from './account';

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startMailServer() {
  const messages: { to: string; text: string }[] = [];
  /** What happens to the next messages instead. */
  const troubles: ('refuse' | 'refuse for good' | 'hang')[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream: any, { envelope }: any, done: (error?: Error) => void) {
      const trouble = troubles.shift();
      const refusal = Object.assign(new Error('Refused'), { responseCode: trouble === 'refuse' ? 450 : 550 });
      if (trouble) return void stream.resume().once('end', () => trouble !== 'hang' && done(refusal));
      messages.push({ to: envelope.rcptTo[0].address, text: (await PostalMime.parse(await buffer(stream))).text! });
      done();
    },
  });
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    messages,
    troubles,
    linkFor: async (email: string) =>
      /http\S+/.exec((await until(() => messages.find(({ to }) => to === email)))!.text)![0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
