import { hasPremium, NEUTRAL_EDIT } from '@gallery/contract';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { finished, keptPhotos, saveEdit, versionsOf } from './edit-helpers';
import { startTestServer, type Account, type TestServer } from './support';

let server: TestServer;

beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const buy = (account: Account) => account.api('POST /billing/purchase', { body: { provider: 'local' } });
const savePreset = (account: Account, name: string, params = {}) =>
  account.api('POST /presets', { body: { name, params } });

describe('billing', () => {
  it('by default lets nobody give themselves Premium', async () => {
    const account = await server.signUp();
    expect(await account.api('GET /billing/offer')).toMatchObject({ provider: null });
    await expect(buy(account)).rejects.toMatchObject({ status: 403 });
    expect(await account.api('GET /me')).toMatchObject({ plan: 'free', premiumUntil: null });
  });

  it("sells a period with BILLING=local, and never shortens the operator's grant", async () => {
    const selling = await startTestServer({ BILLING: 'local' });
    try {
      const account = await selling.signUp();
      const bought = await buy(account);
      expect([hasPremium(bought), hasPremium(bought, Date.now() + 31 * 86_400_000)]).toEqual([true, false]);
      await selling.admin('plan', account.email, 'premium');
      expect(await buy(account)).toMatchObject({ plan: 'premium', premiumUntil: null });
    } finally {
      await selling.close();
    }
  });

  it("takes the operator's typing as meant, and names a mistake", async () => {
    const { email, api } = await server.signUp();
    await server.admin('plan', ` ${email.toUpperCase()} `, 'Premium', '2999-01-31');
    expect(await api('GET /me')).toMatchObject({ plan: 'premium', premiumUntil: '2999-01-31T23:59:59.999Z' });
    await expect(server.admin('plan', email, 'gold')).rejects.toThrow('premium or free');
    await expect(server.admin('plan', email, 'premium', '31/01/2999')).rejects.toThrow('year-month-day');
    await expect(server.admin('plan', 'nobody@example.com', 'free')).rejects.toThrow('No account');
  });
});

describe('the Premium gates', () => {
  it('refuse each gated setting to a free account, on every route', async () => {
    const account = await server.signUp();
    const { eventId, photoIds } = await keptPhotos(account, 1);
    const [id] = photoIds as [string];
    const { presets } = await account.api('GET /presets');
    const presetId = presets.find(({ params }) => params.smooth > 0)!.id;
    const attempts = [{ smooth: 1 }, { wrinkle: 1 }, { bgClean: true }].flatMap((params) => [
      () => saveEdit(account, id, params),
      () => savePreset(account, 'Mine', params),
      () => account.api('POST /photos/:id/edit-preview', { params: { id }, body: { params } }),
      () => account.api('POST /events/:id/batch', { params: { id: eventId }, body: { params, scope: 'all' } }),
    ]);
    attempts.push(() =>
      account.api('POST /events/:id/batch', { params: { id: eventId }, body: { presetId, scope: 'all' } }),
    );
    for (const attempt of attempts)
      await expect(attempt()).rejects.toMatchObject({ status: 402, code: 'premium_required' });
    expect((await saveEdit(account, id, presets[0]!.params)).state).toBe('done');
  });

  it.each([['free'], ['premium', '2020-01-01']])(
    'keep what a lapsed account made, and skip it in new edits (%s)',
    async (...ending) => {
      const account = await server.signUp();
      await server.admin('plan', account.email, 'premium');
      const { eventId, photoIds } = await keptPhotos(account, 1);
      const [id] = photoIds as [string];
      const params = { ...NEUTRAL_EDIT, smooth: 40, exposure: 0.5 };
      const [made, preset] = [await saveEdit(account, id, params), await savePreset(account, 'Mine', params)];
      await server.admin('plan', account.email, ...ending);

      expect(await versionsOf(account, id)).toMatchObject({ currentEditId: made.id, edits: [{ params }] });
      const started = await account.api('POST /events/:id/batch', {
        params: { id: eventId },
        body: { presetId: preset.id, scope: 'all', includeHandEdited: true },
      });
      const skinOnly = { params: { id: eventId }, body: { params: { smooth: 50 }, scope: 'all' } };
      await expect(account.api('POST /events/:id/batch', skinOnly)).rejects.toMatchObject({ status: 402 });
      expect(started.skipped).toEqual(['smooth']);
      await finished(account, started.jobId);
      expect((await versionsOf(account, id)).edits[0]).toMatchObject({
        params: { smooth: 0, exposure: 0.5 },
        skipped: ['smooth'],
        notes: [],
      });
      expect((await account.api('GET /presets')).presets).toContainEqual(preset);
    },
  );
});

describe('presets', () => {
  it('are saved, renamed and deleted by their owner alone', async () => {
    const [account, stranger] = [await server.signUp(), await server.signUp()];
    const { id } = await savePreset(account, '  Golden hour ', { temp: 30 });
    await expect(savePreset(account, 'GOLDEN HOUR')).rejects.toMatchObject({ status: 409 });
    const rename = (who: Account, id: string) =>
      who.api('PATCH /presets/:id', { params: { id }, body: { name: 'Sunset' } });
    const remove = (who: Account, id: string) => who.api('DELETE /presets/:id', { params: { id } });
    const { presets: builtIn } = await stranger.api('GET /presets');
    for (const change of [rename, remove]) {
      await expect(change(stranger, id)).rejects.toMatchObject({ status: 404 });
      await expect(change(account, builtIn[0]!.id)).rejects.toMatchObject({ status: 403 });
    }
    expect(await rename(account, id)).toMatchObject({ name: 'Sunset', params: { temp: 30 } });
    await remove(account, id);
    expect((await account.api('GET /presets')).presets).toEqual(builtIn);
  });
});
