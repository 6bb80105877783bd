// A device and a server in memory, on a virtual clock, for driving the queue through hours of faults in milliseconds.
import { ApiError } from '@gallery/contract/client';
import type { Clock } from '@gallery/contract/clock';
import { type QueueOptions, UploadQueue, type UploadRecord } from '../src';

export const MB = 1024 ** 2;
export const FAULTS = ['drop', 'lost-reply', 'stall', '500', '401', '429', '403', 'corrupt', 'portal'] as const;
export type Fault = (typeof FAULTS)[number];

const JPEG = Buffer.from('ffd8ffc0000b080fa00fa001011100ffda0008010100003f00000000ffd9', 'hex');
const RAW = Buffer.concat([Buffer.from('\0\0\0\x18ftypcrx '), JPEG]);
const PREVIEW = Buffer.concat([JPEG, Buffer.alloc(330_000)]);
const stem = (name: string) => name.replace(/\..*/, '');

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

interface ServerFile {
  id: string;
  eventId: string;
  name: string;
  size: number;
  received: number;
  uploaded: boolean;
}

export class World {
  clock = new VirtualClock();
  online = true;
  /** One for each request, in order; then all is well. */
  faults: (Fault | null)[] = [];
  /** Applies to every piece of the named file. */
  fileFaults = new Map<string, Fault | 415>();
  /** Of one link, which carries what it has been handed in order and takes nothing back. */
  bytesPerMs = 30_000;
  roundTripMs = 20;
  /** Null where the device can make no previews. */
  makingMs: number | null = 300;
  deletedEvents = new Set<string>();
  proxyLimit = Infinity;
  /** A file's content is a number, which also serves as its hash. */
  disk = new Map<string, { content: number; size: number }>();
  records = new Map<string, UploadRecord>();
  server = new Map<string, ServerFile>();
  /** When each photo first had a picture. */
  liveAt = new Map<string, number>();
  previews: string[] = [];
  sends: { name: string; at: number; method: string; start: number; end: number }[] = [];
  violations: string[] = [];
  queue!: UploadQueue;
  private life = { dead: false, sending: 0 };
  private ids = 0;
  private linkFreeAt = 0;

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
        readStart: (id) => io(() => (this.records.get(id)?.name.endsWith('CR3') ? RAW : JPEG)),
        freeBytes: async () => null,
        remove: (id) =>
          io(() => {
            const file = this.disk.get(id);
            if (file && !this.server.get(String(file.content))?.uploaded) this.violations.push(`${id} removed early`);
            this.disk.delete(id);
          }),
      },
      shrink: async () => {
        await wait(this.makingMs ?? 0);
        if (this.makingMs === null) throw new Error('No decoder');
        return PREVIEW;
      },
      api: (async (route: string, { body }: any) => {
        await wait(this.roundTripMs + this.carry(0));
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

  /** How long until so many more bytes have crossed. */
  private carry(bytes: number) {
    this.linkFreeAt = Math.max(this.linkFreeAt, this.clock.now()) + bytes / this.bytesPerMs;
    return this.linkFreeAt - this.clock.now();
  }

  private async announce({ id, eventId, sha256, byteSize, cameraFileName }: any) {
    const fault = this.faults.shift();
    if (fault === 'stall') await never;
    if (fault === 'portal') return new Response('<html>Sign in to the Wi-Fi</html>');
    if (fault === 'drop') throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
    if (fault === '500' || fault === '401' || fault === '429') throw new ApiError(Number(fault), 'fault', fault);
    if (this.deletedEvents.has(eventId)) throw new ApiError(404, 'not_found', 'The event was not found.');
    const partner = [...this.server.values()].find(({ name }) => stem(name) === stem(cameraFileName));
    const fresh = {
      id: partner?.id ?? id,
      eventId,
      name: cameraFileName,
      size: byteSize,
      received: 0,
      uploaded: false,
    };
    const file = this.server.get(sha256) ?? fresh;
    this.server.set(sha256, file);
    if (fault === 'lost-reply') throw new ApiError(0, 'unreachable', 'The server cannot be reached.');
    const photo = { id: file.id, files: [{ sha256, uploadState: file.uploaded ? 'uploaded' : 'queued' }] };
    const previewUploadUrl = this.liveAt.has(file.id) ? null : sha256;
    return { photo, uploadUrl: file.uploaded ? null : sha256, previewUploadUrl, received: file.received };
  }

  private async receive(request: Parameters<QueueOptions['send']>[0], wait: (ms: number) => Promise<void>) {
    const { url, method, headers, fileId, start, end, bytes, signal, onProgress } = request;
    const file = this.server.get(url)!;
    const fault = this.fileFaults.get(file.name) ?? this.faults.shift();
    const reply = (status: number, body: object) => ({ status, body: JSON.stringify(body) });
    const refuse = (status: number) => reply(status, { code: 'fault', message: `Refused with ${status}.` });
    if (!bytes) this.sends.push({ name: file.name, at: this.clock.now(), method, start, end });

    const tookMs = this.roundTripMs + this.carry(end - start);
    for (const share of [0.5, 1]) {
      await wait(tookMs / 2);
      if (!this.online || signal.aborted || !this.disk.has(fileId)) throw new Error('Connection reset');
      onProgress((end - start) * share);
      if (fault === 'stall') await never;
      if (fault === 'drop') throw new Error('Connection reset');
    }
    if (fault === 'portal') return { status: 200, body: '<html>Sign in to the Wi-Fi</html>' };
    if (end - start > this.proxyLimit) return { status: 413, body: '<html>Request Entity Too Large</html>' };
    if (Number(fault)) return refuse(Number(fault));
    if (bytes) this.previews.push(file.name);
    else if (!file.uploaded) {
      if (method === 'PATCH' && Number(headers['upload-offset']) !== file.received) return refuse(409);
      file.received = end;
      if (end === file.size && fault === 'corrupt') {
        file.received = 0;
        return refuse(422);
      }
      file.uploaded = end === file.size;
    }
    if ((bytes || file.uploaded) && !this.liveAt.has(file.id)) this.liveAt.set(file.id, this.clock.now());
    if (fault === 'lost-reply') throw new Error('Connection reset');
    return reply(200, { received: file.received, uploaded: file.uploaded });
  }
}
