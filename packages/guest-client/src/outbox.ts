import type { Choice } from '@gallery/contract';
import { ApiError } from '@gallery/contract/client';
import { patiently } from './long-poll';
import { randomKey, type Change } from './memory';
import type { GuestSession } from './session';

const RETRY_MS = 2000;
const GIVE_UP_SECONDS = 15;
const FINAL_STATUSES = [400, 403, 404, 409];

export interface OutboxState {
  unsent: Change[];
  /** The last try did not get through. */
  isStuck: boolean;
}

export interface Outbox {
  add(photoId: string, change: { picked: boolean } | { note: string }): void;
  subscribe(listener: () => void): () => void;
  state(): OutboxState;
}

export interface OutboxListeners {
  onSaved(choice: Choice): void;
  onRefused(error: Error): void;
}

/** The choice as the client should see it: the server's, with their own later changes on top. */
export function withChanges(choice: Choice, changes: Change[]): Choice {
  const picked = new Set(choice.photoIds);
  const notes = { ...choice.notes };
  for (const change of changes) {
    if ('note' in change) notes[change.photoId] = change.note;
    else picked[change.picked ? 'add' : 'delete'](change.photoId);
  }
  return { ...choice, photoIds: [...picked], notes };
}

/** Hearts and notes wait on the device, also past a closed page, and go out in order. Each is safe to repeat. */
export function createOutbox(
  { api, params: gallery, recall, remember }: Pick<GuestSession, 'api' | 'params' | 'recall' | 'remember'>,
  { onSaved, onRefused }: OutboxListeners,
  retryMs = RETRY_MS,
): Outbox {
  const listeners = new Set<() => void>();
  let state: OutboxState = { unsent: [], isStuck: false };

  function update(change: Partial<OutboxState>): void {
    state = { ...state, ...change };
    listeners.forEach((listener) => listener());
  }

  function send(change: Change, signal: AbortSignal): Promise<Choice> {
    const params = { ...gallery, photoId: change.photoId };
    if ('note' in change) return api('PUT /g/:slug/notes/:photoId', { params, body: { note: change.note }, signal });
    return api(change.picked ? 'PUT /g/:slug/picks/:photoId' : 'DELETE /g/:slug/picks/:photoId', { params, signal });
  }

  async function deliver(change: Change): Promise<void> {
    for (;;) {
      try {
        return onSaved(await patiently((signal) => send(change, signal), undefined, GIVE_UP_SECONDS));
      } catch (error) {
        if (error instanceof ApiError && FINAL_STATUSES.includes(error.status)) return onRefused(error);
        update({ isStuck: true });
        await new Promise((resolve) => setTimeout(resolve, retryMs));
      }
    }
  }

  async function flush(): Promise<void> {
    for (let change; (change = state.unsent[0]);) {
      await deliver(change);
      const { key } = change;
      await remember(({ unsent }) => ({ unsent: unsent?.filter((each) => each.key !== key) }));
      update({ unsent: state.unsent.slice(1), isStuck: false });
    }
  }

  let flushing = recall().then(({ unsent = [] }) => {
    update({ unsent: [...unsent, ...state.unsent] });
    return flush();
  });

  return {
    add(photoId, wanted) {
      const change = { key: randomKey(), photoId, ...wanted };
      update({ unsent: [...state.unsent, change] });
      void remember(({ unsent = [] }) => ({ unsent: [...unsent, change] }));
      flushing = flushing.then(flush);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    state: () => state,
  };
}
