import type { Page } from '@playwright/test';
import { publishParty } from '../apps/server/test/support/guests';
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

  await two.getByRole('button', { name: 'Bea · 0' }).click();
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
