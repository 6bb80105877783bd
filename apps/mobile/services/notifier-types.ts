import { plural } from '@/utils/format';

export interface NoticePayloads {
  'camera-lost': { eventId: string; camera?: string };
  'uploads-failed': { eventId: string; count: number };
  'culling-finished': { eventId: string; kept: number; rejected: number };
  'picks-sent': { eventId: string; client: string; event: string };
  'batch-finished': { eventId: string; done: number; failed: number };
}
export type NoticeKind = keyof NoticePayloads;

export interface Notifier {
  /** Asks for permission if it has not been asked yet. Call it when the user starts long work. */
  register(): Promise<boolean>;
  /** Shown only while the app is out of sight, since its screens say the same. Never throws. */
  notify<K extends NoticeKind>(kind: K, payload: NoticePayloads[K]): Promise<void>;
  /** Calls back when the user taps a notification. */
  onOpen(listener: (eventId: string) => void): () => void;
}

export const NOTICE_TEXTS: { [K in NoticeKind]: (payload: NoticePayloads[K]) => { title: string; body: string } } = {
  'camera-lost': ({ camera }) => ({
    title: 'Camera disconnected',
    body: `New shots from ${camera ?? 'the camera'} are not arriving. Check the cable or Wi-Fi.`,
  }),
  'uploads-failed': ({ count }) => ({
    title: `${plural(count, 'upload')} failed`,
    body: 'Open the event to try again.',
  }),
  'culling-finished': ({ kept, rejected }) => ({
    title: 'Culling finished',
    body: `${kept} kept, ${rejected} rejected.`,
  }),
  'picks-sent': ({ client, event }) => ({
    title: `${client} sent their picks`,
    body: `They are ready as a book in ${event}.`,
  }),
  'batch-finished': ({ done, failed }) => ({
    title: 'Batch retouch finished',
    body: `${plural(done, 'photo')} retouched${failed ? `, ${failed} failed` : ''}.`,
  }),
};
