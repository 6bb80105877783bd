import type { Page } from '@playwright/test';
import { flatJpeg, publishParty, publishPhotos, slugOf, visit } from '../apps/server/test/support/guests';
import { expect, test } from './support/fixtures';
import { expectAccessible, expectShown } from './support/guest-page';

const hearts = (page: Page) => page.getByRole('list', { name: 'Photos' }).getByRole('button', { name: /^Pick IMG_/ });

test('a client picks on two phones, through a dropped connection, and the photographer gets a book', async ({
  app,
  account,
  browser,
}) => {
  const { params, ids, annIds, ann, bea } = await publishParty(account);
  await account.api('PATCH /events/:id', { params, body: { galleryState: 'draft' } });
  await account.api('PATCH /events/:id/clusters/:clusterId', { params: ann, body: { label: 'Ann' } });
  await account.api('PATCH /events/:id/clusters/:clusterId', { params: bea, body: { label: 'Bea' } });
  await app.goto(`/app/event/${params.id}/share`);
  await app.getByRole('button', { name: 'New client link' }).click();
  await app.getByLabel('Client’s name').fill('Jo');
  await app.getByLabel('Number of picks').fill('2');
  await app.getByRole('button', { name: 'Create link' }).click();
  const sheet = app.getByRole('dialog', { name: 'Jo' });
  const url = await sheet.getByTestId('share-url').innerText();

  const [one, two] = [await (await browser.newContext()).newPage(), await (await browser.newContext()).newPage()];
  for (const phone of [one, two]) await phone.goto(url);
  await hearts(one).first().click();
  await expect(hearts(two).first()).toHaveAttribute('aria-pressed', 'true');
  await expect(two.getByText('In none of your picks: Bea')).toBeVisible();
  await expectAccessible(two);

  await test.step('a heart given offline outlives a reload', async () => {
    await one.route(/picks\//, (route) => route.abort());
    await hearts(one).nth(1).click();
    await expect(one.getByText('2 of 2')).toBeVisible();
    await hearts(one).nth(2).click();
    await expect(one.getByText('You can pick 2')).toBeVisible();
    await one.reload();
    await expect(one.getByText('1 change saved here')).toBeVisible();
    await expect(two.getByText('1 of 2')).toBeVisible();
    await one.unrouteAll();
    await expect(two.getByText('2 of 2')).toBeVisible();
  });

  await two.getByRole('button', { name: 'Bea', exact: true }).click();
  await expectShown(two, [ids[2]!]);
  await two.getByRole('button', { name: 'Your picks', exact: true }).click();
  await expectShown(two, annIds);
  await two.locator('[data-photo]').first().click();
  await two.getByRole('button', { name: 'Note' }).click();
  await two.keyboard.type('For the cover');
  await two.goBack();
  await expect(two.getByRole('dialog', { name: 'Photo viewer' }).getByText('For the cover')).toBeVisible();
  await expect(sheet.getByText('For the cover')).toBeVisible();

  await one.getByRole('button', { name: 'Send' }).click();
  await one.getByRole('button', { name: 'Send to the photographer' }).click();
  await expect(one.getByText('2 picks sent')).toBeVisible();
  await expect(app.getByText('Jo sent their picks')).toBeVisible();
  expect((await account.api('GET /events/:id/books', { params })).books).toMatchObject([
    { name: 'Jo', photoIds: annIds },
  ]);

  await sheet.getByRole('button', { name: 'Reopen choice' }).click();
  await expect(one.getByRole('button', { name: 'Send' })).toBeVisible();
  await sheet.getByRole('button', { name: 'Open book' }).click();
  await expect(app).toHaveURL(/\/book\/[\w-]+$/);
  for (const phone of [one, two]) await phone.context().close();
});

test('a client loses no pick to a slip and no note to a change in the gallery, and can review offline', async ({
  page,
  account,
  context,
}) => {
  const { params, ids } = await publishPhotos(account, await Promise.all([1, 2, 3].map(() => flatJpeg(600, 400))));
  const { url } = await account.api('POST /events/:id/client-links', { params, body: { name: 'Jo' } });
  const saved = async () => (await account.api('GET /events/:id/client-links', { params })).links[0];
  await page.goto(url);
  await expect(page.getByText('0 picked')).toBeVisible();

  await context.setOffline(true);
  for (const at of [0, 1]) await hearts(page).nth(at).click();
  await page.getByRole('button', { name: 'Your picks', exact: true }).click();
  await expectShown(page, ids.slice(0, 2));
  await context.setOffline(false);

  await hearts(page).first().click();
  await expect.poll(saved).toMatchObject({ pickCount: 1 });
  await expect(page.getByText('saved here')).toBeHidden();
  await expectShown(page, ids.slice(0, 2));
  await hearts(page).first().click();
  await expect.poll(saved).toMatchObject({ pickCount: 2 });

  await page.locator('[data-photo]').first().click();
  await page.getByRole('button', { name: 'Note' }).click();
  await page.keyboard.type('Brighter');
  await account.api('PATCH /photos/:id', { params: { id: ids[1]! }, body: { hidden: true } });
  await expect.poll(saved).toMatchObject({ notes: [{ note: 'Brighter' }] });
  await expectShown(page, [ids[0]!]);
  await expect(page.getByRole('dialog', { name: 'Photo viewer' }).getByText('Brighter')).toBeVisible();
});

test('a link gets its subject back after a correction, and the notice of its picks ends with the book', async ({
  app,
  account,
  server,
}) => {
  const { params, annIds, ann } = await publishParty(account);
  const body = { name: 'Jo', clusterIds: [ann.clusterId] };
  const jo = await visit(server.url, slugOf(await account.api('POST /events/:id/client-links', { params, body })));
  await jo.api('PUT /g/:slug/picks/:photoId', { params: { ...jo.params, photoId: annIds[0]! } });
  for (const hidden of [true, false])
    await account.api('PATCH /events/:id/clusters/:clusterId', { params: ann, body: { hidden, label: 'Ann' } });

  await app.goto(`/app/event/${params.id}/share`);
  await app.getByText('Needs its subjects again').click();
  await app.getByRole('button', { name: 'Choose again' }).click();
  const form = app.getByRole('dialog', { name: 'Change client link' });
  await form.getByText('Ann').click();
  await form.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByRole('dialog', { name: 'Jo' })).toContainText('Choosing · 1 pick');

  await jo.api('POST /g/:slug/picks/send', { params: jo.params });
  const unseen = async () => (await account.api('GET /sent-picks')).sent;
  await app.goto(`/app/event/${params.id}/book/${(await unseen())[0]!.bookId}`);
  await expect.poll(unseen).toEqual([]);
});
