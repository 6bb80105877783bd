// A device and a server in memory, on a virtual clock, for driving the queue through hours of faults in milliseconds.
import { ApiError } from '@gallery/contract/client';
import { type Clock, type QueueOptions, UploadQueue, type UploadRecord } from '../src';

export const MB = 1024 ** 2;
export const FAULTS = ['drop', 'lost-reply', 'stall', '500', '401', '429', '403', 'corrupt', 'portal'] as const;
export type Fault = (typeof FAULTS)[number];

const never = new Promise<never>(() => {});
const settle = () => new Promise((resolve) => setImmediate(resolve));

class VirtualClock implements Clock {
  private time = 1_800_000_000_000;
  private timers = new Set<{ at: number; callback: () => void }>();
  now = () => this.time;
  after = (ms: number, callback: () => void) => {
    const timer = { at: this.time + ms, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };
  sleep = (ms: number) => new Promise<void>((resolve) => this.after(ms, resolve));

  async advance(ms: number) {
    const end = this.time + ms;
    for (;;) {
      await settle();
      let next;
      for (const timer of this.timers) if (timer.at <= end && (!next || timer.at < next.at)) next = timer;
      if (!next) break;
      this.timers.delete(next);
      this.time = next.at;
      next.callback();
    }
    this.time = end;
  }
}

export class World {
  clock = new VirtualClock();
  online = true;
  /** One for each request, in order; then all is well. */
  faults: (Fault | null)[] = [];
  /** Applies to every piece of the named file. */
  fileFaults = new Map<string, Fault | 415>();
  bytesPerMs = 10_000;
  proxyLimit = Infinity;
  /** A file's content is a number, which also serves as its hash. */
  disk = new Map<string, { content: number; size: number }>();
  records = new Map<string, UploadRecord>();
  server = new Map<string, { id: string; name: string; size: number; received: number; uploaded: boolean }>();
  sends: { name: string; at: number; method: string; start: number; end: number }[] = [];
  violations: string[] = [];
  queue!: UploadQueue;
  private life = { dead: false, sending: 0 };
  private ids = 0;

  /** Kills the running app, if any, at whatever it is doing, and starts it again. */
  boot(options: Partial<QueueOptions> = {}) {
    this.life.dead = true;
    const life = (this.life = { dead: false, sending: 0 });
    const wait = (ms: number) => this.clock.sleep(ms).then(() => (life.dead ? never : undefined));
    const io = <T>(effect: () => T) => wait(5).then(effect);
    this.queue = new UploadQueue({
      newId: () => `id-${++this.ids}`,
      clock: { now: this.clock.now, after: (ms, callback) => this.clock.after(ms, () => life.dead || callback()) },
      journal: {
        load: () => io(() => [...this.records.values()]),
        put: (record) => io(() => void this.records.set(record.id, record)),
        remove: (id) => io(() => void this.records.delete(id)),
      },
      files: {
        create: () => never,
        size: (id) => io(() => this.disk.get(id)?.size ?? null),
        sha256: (id) => io(() => String(this.disk.get(id)!.content)),
        freeBytes: async () => null,
        remove: (id) =>
          io(() => {
            const file = this.disk.get(id);
            if (file && !this.server.get(String(file.content))?.uploaded) this.violations.push(`${id} removed early`);
            this.disk.delete(id);
          }),
      },
      api: (async (route: string, { body }: any) => {
        await wait(20);
        if (!this.online) throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
        return route === 'GET /health' ? { ok: true } : this.announce(body);
      }) as any,
      send: async (request) => {
        if (++life.sending > 3) this.violations.push('more than three uploads at once');
        const aborted = new Promise<never>((_, reject) => request.signal.addEventListener('abort', reject));
        return Promise.race([this.receive(request, wait), aborted]).finally(() => life.sending--);
      },
      ...options,
    });
    void this.queue.start();
    return this.queue;
  }

  /** Resolves only if the app lived to save the shot. */
  shoot(name: string, content: number, size = MB) {
    const life = this.life;
    return this.queue.add({ eventId: 'event', name }, async (id) => ({
      byteSize: () => size,
      commit: async () => {
        await this.clock.sleep(5);
        if (life.dead) await never;
        this.disk.set(id, { content, size });
      },
      discard: async () => {},
    }));
  }

  private async announce({ id, sha256, byteSize, cameraFileName }: any) {
    const fault = this.faults.shift();
    if (fault === 'stall') await never;
    if (fault === 'portal') return new Response('<html>Sign in to the Wi-Fi</html>');
    if (fault === 'drop') throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
    if (fault === '500' || fault === '401' || fault === '429') throw new ApiError(Number(fault), 'fault', fault);
    const file = this.server.get(sha256) ?? { id, name: cameraFileName, size: byteSize, received: 0, uploaded: false };
    this.server.set(sha256, file);
    if (fault === 'lost-reply') throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
    const photo = { id: file.id, files: [{ sha256, uploadState: file.uploaded ? 'uploaded' : 'queued' }] };
    return { photo, uploadUrl: file.uploaded ? null : sha256, received: file.received };
  }

  private async receive(request: Parameters<QueueOptions['send']>[0], wait: (ms: number) => Promise<void>) {
    const { url, method, headers, fileId, start, end, signal, onProgress } = request;
    const file = this.server.get(url)!;
    const fault = this.fileFaults.get(file.name) ?? this.faults.shift();
    const reply = (status: number, body: object) => ({ status, body: JSON.stringify(body) });
    const refuse = (status: number) => reply(status, { code: 'fault', message: `Refused with ${status}.` });
    this.sends.push({ name: file.name, at: this.clock.now(), method, start, end });

    for (const share of [0.5, 1]) {
      await wait((end - start) / 2 / this.bytesPerMs);
      if (!this.online || signal.aborted || !this.disk.has(fileId)) throw new Error('Connection reset');
      onProgress((end - start) * share);
      if (fault === 'stall') await never;
      if (fault === 'drop') throw new Error('Connection reset');
    }
    if (fault === 'portal') return { status: 200, body: '<html>Sign in to the Wi-Fi</html>' };
    if (end - start > this.proxyLimit) return { status: 413, body: '<html>Request Entity Too Large</html>' };
    if (Number(fault)) return refuse(Number(fault));
    if (!file.uploaded) {
      if (method === 'PATCH' && Number(headers['upload-offset']) !== file.received) return refuse(409);
      file.received = end;
      if (end === file.size && fault === 'corrupt') {
        file.received = 0;
        return refuse(422);
      }
      file.uploaded = end === file.size;
    }
    if (fault === 'lost-reply') throw new Error('Connection reset');
    return reply(200, { received: file.received, uploaded: file.uploaded });
  }
}
