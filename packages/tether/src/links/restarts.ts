import type { Attempt, Camera } from '../camera-link';
import { Reconnect } from '../dialects/dialect';
import { problemOf, TetherError } from '../errors';

const RESTART_LIMIT_MS = 60_000;
const RESTART_PAUSE_MS = 1000;

/** Pairing a Nikon, or ending a Sony's stale session, takes the camera away for a while: wait for it to return. */
export async function withRestarts(attempt: Attempt, open: (attempt: Attempt) => Promise<Camera>): Promise<Camera> {
  const { clock } = attempt.scope;
  let deadline: number | null = null;
  for (;;) {
    const scope = attempt.scope.child();
    try {
      return await open({ ...attempt, scope });
    } catch (error) {
      scope.close();
      if (error instanceof Reconnect) deadline ??= clock.now() + RESTART_LIMIT_MS;
      else if (deadline === null || !['not-found', 'link', 'not-paired'].includes(problemOf(error).code)) throw error;
      if (clock.now() >= deadline) {
        throw new TetherError('link', 'The camera did not come back. Switch it off and on, then connect again.');
      }
      await attempt.scope.sleep(RESTART_PAUSE_MS);
    }
  }
}
