import type { Photo, StreamMessage, StreamNotice } from '@gallery/contract';
import { STREAM_HEARTBEAT_MS } from '@gallery/contract';
import { STREAM_POLL_MS } from '@gallery/contract/rules';
import { Timers } from './timers';

/** Two heartbeats may be late before the socket is taken for dead. */
const SILENCE_MS = 2.5 * STREAM_HEARTBEAT_MS;

/** A point in an event's history. */
export interface Mark {
  cursor: string;
  restoredAt?: string;
}

export interface ChangePage extends Mark {
  photos: Photo[];
  hasMore: boolean;
}

/** True when the server has gone back to a backup, so that what was known at `before` may never have happened. */
export function wentBack(before: Mark, now: Mark): boolean {
  return now.restoredAt !== before.restoredAt || Number(now.cursor) < Number(before.cursor);
}

export interface LinkPorts {
  fetchChanges(since: string): Promise<ChangePage>;
  openSocket(since: string): WebSocket;
}

export interface LinkListener {
  onPhotos(photos: Photo[]): void;
  onNotice(notice: StreamNotice): void;
  /** Notices, unlike photos, are not replayed, so some may have been missed. */
  onReconnect(): void;
  /** The link has closed itself, as its cursor means nothing any more. */
  onWentBack(): void;
  onError(error: unknown): void;
}

/** Follows an event's changes from a cursor: by socket, and while that is down, by asking every five seconds. */
export class LiveLink {
  private socket: WebSocket | null = null;
  private readonly timers = new Timers<'poll' | 'silence'>();
  private polling = false;
  private live = false;
  private wasDown = false;
  private closed = false;

  constructor(
    public mark: Mark,
    private readonly ports: LinkPorts,
    private readonly listener: LinkListener,
  ) {}

  /** Catches up now, and connects if there is no socket. Asking first also renews the token that the socket needs. */
  async poll(): Promise<void> {
    if (this.polling || this.closed) return;
    this.polling = true;
    this.timers.cancel('poll');
    try {
      for (let more = true; more && !this.closed;) {
        const { mark } = this;
        const page = await this.ports.fetchChanges(mark.cursor);
        if (wentBack(mark, page)) {
          this.close();
          return this.listener.onWentBack();
        }
        this.receive(page.photos, page.cursor);
        more = page.hasMore;
      }
      if (!this.socket && !this.closed) this.connect();
    } catch (error) {
      this.listener.onError(error);
    }
    this.polling = false;
    if (!this.live) this.pollLater();
  }

  close(): void {
    this.closed = true;
    this.timers.close();
    this.disconnect();
  }

  private receive(photos: Photo[], cursor: string): void {
    if (Number(cursor) > Number(this.mark.cursor)) this.mark = { ...this.mark, cursor };
    this.listener.onPhotos(photos);
  }

  private pollLater(): void {
    this.timers.cancel('poll');
    this.timers.after('poll', STREAM_POLL_MS, () => void this.poll());
  }

  private connect(): void {
    const socket = (this.socket = this.ports.openSocket(this.mark.cursor));
    this.expectTraffic();
    socket.onopen = () => {
      this.timers.cancel('poll');
      this.live = true;
      if (this.wasDown) this.listener.onReconnect();
    };
    socket.onclose = () => this.disconnect();
    socket.onmessage = ({ data }) => {
      this.expectTraffic();
      const message = JSON.parse(data as string) as StreamMessage;
      if ('photo' in message) this.receive([message.photo], message.cursor);
      else if (message.type !== 'heartbeat') this.listener.onNotice(message);
    };
  }

  private expectTraffic(): void {
    this.timers.cancel('silence');
    this.timers.after('silence', SILENCE_MS, () => this.disconnect());
  }

  private disconnect(): void {
    this.timers.cancel('silence');
    if (this.socket) {
      this.socket.onopen = this.socket.onclose = this.socket.onmessage = null;
      this.socket.close();
      this.socket = null;
    }
    this.live = false;
    this.wasDown = true;
    this.pollLater();
  }
}
