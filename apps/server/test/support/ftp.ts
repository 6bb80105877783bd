import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { type Account, sha256 } from './account';

/** An event with one key. `held` lists its files as `kept` words them. */
export async function ftpEvent(owner: Account) {
  const { id } = await owner.createEvent();
  const issued = await owner.api('POST /events/:id/keys', { params: { id }, body: { name: 'Second' } });
  const held = async () =>
    (await owner.photos(id))
      .flatMap(({ cameraFileName, files }) =>
        files.map((file) => `${cameraFileName} ${file.sha256} ${file.uploadState}`),
      )
      .sort();
  return { id, issued, held };
}

export const kept = (name: string, bytes: Uint8Array) => `${name} ${sha256(bytes)} uploaded`;

/** A bare FTP client on loopback, for what curl and lftp cannot be made to do, such as stopping in mid-file. */
export async function ftpClient(port: number, login?: { user: string; password: string }) {
  const control = connect(port, '127.0.0.1')
    .setNoDelay()
    .on('error', () => {});
  const reader = createInterface({ input: control }).on('error', () => {});
  const lines = reader[Symbol.asyncIterator]();
  async function reply(): Promise<string> {
    const { value, done } = await lines.next().catch(() => ({ value: '', done: true }));
    return done ? 'closed' : /^\d{3} /.test(value) ? value : reply();
  }
  function send(command: string) {
    control.write(`${command}\r\n`);
    return reply();
  }
  async function passivePort() {
    const [high, low] = /(\d+),(\d+)\)/
      .exec(await send('PASV'))!
      .slice(1)
      .map(Number);
    return high! * 256 + low!;
  }
  /** Resolves with the data connection, once the server is ready for the file. */
  async function begin(name: string, dataPort?: number) {
    const data = connect(dataPort ?? (await passivePort()), '127.0.0.1').setNoDelay();
    await once(data, 'connect');
    data.on('error', () => {}).resume();
    const answer = await send(`STOR ${name}`);
    if (!answer.startsWith('150')) throw new Error(answer);
    return data;
  }
  async function put(name: string, bytes: Uint8Array) {
    (await begin(name)).end(bytes);
    return reply();
  }
  async function putActively(name: string, bytes: Uint8Array) {
    const listener = createServer((data) =>
      data
        .on('error', () => {})
        .resume()
        .end(bytes),
    );
    await once(listener.listen(0, '127.0.0.1'), 'listening');
    const { port } = listener.address() as AddressInfo;
    await send(`PORT 127,0,0,1,${port >> 8},${port & 255}`);
    await send(`STOR ${name}`);
    return reply().finally(() => listener.close());
  }
  await reply();
  const welcome = login && (await send(`USER ${login.user}`), await send(`PASS ${login.password}`));
  return { control, welcome, reply, send, passivePort, begin, put, putActively };
}
