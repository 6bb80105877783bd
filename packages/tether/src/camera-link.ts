import type { ShotGap } from '@gallery/contract/gaps';
import type { Brand } from '@gallery/contract/rules';
import type { PieceWriter } from './transport/transport';
import type { Scope } from './waiting';

export type LinkKind = 'usb' | 'wifi';

export interface Progress {
  label: string;
  /** From 0 to 1, where known. */
  fraction: number | null;
}

export interface Attempt {
  /** Closed when the connection ends, for whatever reason. */
  scope: Scope;
  report(progress: Progress): void;
  /** Users share the log, so it takes codes and sizes, never names or addresses. */
  log(line: string): void;
}

export interface CameraFile {
  name: string;
  size: number;
  capturedAt: number | null;
  read(write: PieceWriter): Promise<void>;
}

/** Resolves only once the file is durable on this device. */
export type SaveFile = (file: CameraFile) => Promise<void>;

export type NoticeKind =
  'card-off' | 'card-unknown' | 'reduced' | 'unreadable' | 'skipped' | 'older' | 'gap' | 'storage';

export interface Notice {
  kind: NoticeKind;
  message: string;
}

/** Files on the card that may belong to another job. The dates are the camera's, and null where it gives none. */
export interface HeldBack {
  files: number;
  from: number | null;
  to: number | null;
}

export interface CameraStatus {
  /** A percentage, where the camera reports one. */
  battery: number | null;
  notices: Notice[];
  heldBack?: HeldBack | null;
  gaps?: ShotGap[];
  /** The shots in `gaps` that have not arrived since, by name without extension. */
  missed?: string[];
}

export interface Camera {
  readonly brand: Brand;
  readonly model: string;
  /** Whether shots taken while disconnected can be fetched afterwards. */
  readonly catchesUp: boolean;
  status(): CameraStatus;
  /** Takes effect at the next poll. */
  answerHeldBack?(belong: boolean): void;
  /** Saves the next file, or waits a moment if there is none. Rejects when the link is broken. */
  poll(save: SaveFile): Promise<void>;
  /** Hands the camera back politely. */
  leave(): Promise<void>;
}

/** A way to reach one camera. Each call of `open` builds a new connection. */
export interface CameraLink {
  readonly brand: Brand;
  readonly kind: LinkKind;
  open(attempt: Attempt): Promise<Camera>;
}
