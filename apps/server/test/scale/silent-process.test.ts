import { expect, onTestFinished, test } from 'vitest';
import { inEvent } from '../../src/features/events/repository';
import { startTestServer, tinyJpeg } from '../support';

test("a process that falls silent with an event's lock does not keep it", { timeout: 240_000 }, async () => {
  const server = await startTestServer({ RUN_JOBS: 'false', LOG_LEVEL: 'silent' });
  onTestFinished(() => server.close());
  const owner = await server.signUp();
  const { id } = await owner.createEvent();
  const bytes = await tinyJpeg();

  // The upload needs the lock that this transaction holds while it waits.
  await expect(inEvent(server.context.db, id, () => owner.upload(id, bytes))).rejects.toThrow();
  expect(await owner.photos(id)).toMatchObject([{ uploadState: 'uploaded' }]);
});
