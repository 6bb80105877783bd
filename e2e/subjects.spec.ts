import type { Page } from '@playwright/test';
import { poor, seededFaces } from '../apps/server/test/derived-faces';
import { stagedPhoto, stageEvent } from '../apps/server/test/staged-event';
import { subjectEvent } from '../apps/server/test/subject-event';
import { expect, test } from './support/fixtures';
import { button, expectAccessible } from './support/page';

const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });
const card = (page: Page, label: string) => button(page, new RegExp(`^${label}, `));

test('a photographer names subjects and puts their galleries right', async ({ app, account }) => {
  const { event, params, photos, subjects } = await stageEvent(account);
  await app.setViewportSize({ width: 390, height: 844 });
  await app.goto(`/app/event/${event.id}/subjects`);

  await test.step('name everyone in turn, and search', async () => {
    await button(app, 'Add names').click();
    for (const [subject, name] of [
      [subjects.ana, 'Ana'],
      [subjects.bea, 'Béa'],
    ] as const) {
      await expect(app.getByRole('heading', { name: `Name ${subject.label}` })).toBeVisible();
      await app.getByRole('textbox', { name: 'Name', exact: true }).fill(name);
      await app.keyboard.press('Enter');
    }
    await expect(app.getByRole('heading', { name: `Name ${subjects.cy.label}` })).toBeVisible();
    await button(app, 'Skip').click();
    await expect(button(app, 'Unnamed 1')).toBeVisible();
    await expectAccessible(app);
    await app.getByLabel('Search subjects').fill(' BEA');
    await expect(card(app, 'Béa')).toBeVisible();
    await expect(card(app, 'Ana')).toBeHidden();
    await app.getByLabel('Search subjects').clear();
  });

  await test.step('the list grows live', async () => {
    await button(app, 'Few photos 1').click();
    await expect(button(app, `${subjects.cy.label}, 1 photo`)).toBeVisible();
    await account.upload(event.id, await stagedPhoto(['Cy'], 5));
    await expect(button(app, new RegExp(`^${subjects.cy.label}, (2 photos|1 of 2 kept)`))).toBeVisible();
    await button(app, 'All 3').click();
  });

  await test.step('not this person, with undo', async () => {
    await card(app, 'Ana').click();
    await button(app, 'Faces').click();
    await checkbox(app, 'Face in small.JPG').click();
    await button(app, 'Not this person').click();
    await expect(button(app, 'All 4')).toBeVisible();
    await button(app, 'Undo').click();
    await expect(button(app, 'All 5')).toBeVisible();
  });

  await test.step('a link in doubt ends only after asking, and Undo restores it', async () => {
    const at = { params: { ...params, clusterId: subjects.ana.id } };
    const { url } = await account.api('PUT /events/:id/clusters/:clusterId/link', at);
    for (const name of ['small', 'ana', 'anaAgain']) await checkbox(app, `Face in ${name}.JPG`).click();
    await button(app, 'Not this person').click();
    await button(app, 'End the link').click();
    await expect(button(app, 'All 2')).toBeVisible();
    await button(app, 'Undo').click();
    await expect(button(app, 'All 5')).toBeVisible();
    expect(await account.api('GET /events/:id/clusters/:clusterId/link', at)).toEqual({ url });
  });

  await test.step('choose a cover', async () => {
    await checkbox(app, 'Face in group.JPG').click();
    await button(app, 'Use as cover').click();
    await expect(app.getByText('Cover changed')).toBeVisible();
    const ana = await account.api('GET /events/:id/clusters/:clusterId', {
      params: { ...params, clusterId: subjects.ana.id },
    });
    expect(ana.coverPhotoId).toBe(photos.group);
  });

  await test.step('split, merge again, and undo a merge', async () => {
    await checkbox(app, 'Face in small.JPG').click();
    await button(app, 'Split off').click();
    await button(app, 'Split').click();
    await expect(button(app, 'All 4')).toBeVisible();
    async function merge() {
      await button(app, 'More for Ana').click();
      await app.getByRole('button', { name: 'Merge with' }).click();
      await expect(app.getByRole('dialog').getByRole('button', { name: 'Béa' })).toBeHidden();
      await app
        .getByRole('dialog')
        .getByRole('button', { name: /^Subject \d+, 1 photo/ })
        .click();
      await button(app, 'Merge').click();
      await expect(button(app, 'All 5')).toBeVisible();
    }
    await merge();
    await app.reload();
    await button(app, 'More for Ana').click();
    await app.getByRole('button', { name: 'Undo merge' }).click();
    await app
      .getByRole('dialog', { name: /^Separate/ })
      .getByRole('button', { name: 'Undo merge' })
      .click();
    await expect(button(app, 'All 4')).toBeVisible();
    await merge();
  });

  await test.step('the viewer names the people in a photo, and moves a face between them', async () => {
    await button(app, 'All 5').click();
    await app.getByRole('button', { name: /^couple\.JPG/ }).click();
    await button(app, 'Details').click();
    await button(app, 'Béa').click();
    await button(app, 'Not this person').click();
    await button(app, /^Subject \d+$/).click();
    await button(app, 'This is someone else').click();
    await app.getByRole('dialog', { name: 'Who is this?' }).getByRole('button', { name: 'Béa' }).click();
    await button(app, 'Béa').click();
    await button(app, 'See their photos').click();
    await expect(app).toHaveURL(new RegExp(subjects.bea.id));
  });

  await test.step('hide, then erase', async () => {
    await button(app, 'More for Béa').click();
    await button(app, 'Hide').click();
    await app.getByRole('dialog', { name: 'Hide Béa?' }).getByRole('button', { name: 'Hide' }).click();
    await expect(app.getByText('Hidden: Find Me does not match this person')).toBeVisible();
    await button(app, 'More for Béa').click();
    await button(app, 'Erase face data').click();
    await button(app, 'Erase').click();
    await expect(app.getByText('Face data erased')).toBeVisible();
    const { clusters } = await account.api('GET /events/:id/clusters', { params });
    expect(clusters.map(({ label }) => label).sort()).toEqual(['Ana', subjects.cy.label]);
  });
});

test('"Is this Ana?" takes answers by keyboard', async ({ app, account, server }) => {
  const { person, near } = seededFaces(1);
  const event = await subjectEvent(server, account, near);
  const ana = person();
  const { id } = await event.shoot(ana, 4);
  await event.patch(id, { label: 'Ana' });
  for (const cosine of [0.58, 0.56]) await event.add(poor(near(ana, cosine)));
  const [likeliest] = await event.candidates(id);

  await app.setViewportSize({ width: 1280, height: 900 });
  await app.goto(`/app/event/${event.id}/subjects`);
  await button(app, 'Add missed photos').click();
  await expect(checkbox(app, 'Face 2')).toBeVisible();
  await app.keyboard.press('1');
  await expect(button(app, 'Yes to 1, no to 1')).toBeEnabled();
  await expect(button(app, 'No to all')).toBeDisabled();
  await expectAccessible(app);
  await app.keyboard.press('y');
  await expect(app.getByText('1 photo added', { exact: true })).toBeVisible();
  expect((await event.get(id)).photoIds.slice(4)).toEqual([likeliest.photoId]);
});

test('face matching is turned off only after a warning', async ({ app, account }) => {
  const { id } = await account.createEvent();
  await app.goto(`/app/event/${id}/subjects`);
  await expect(app.getByText('No subjects yet')).toBeVisible();
  await button(app, 'More for subjects').click();
  await app.getByRole('button', { name: 'Face matching' }).click();
  await expect(app.getByText('Tell your guests')).toBeVisible();
  await app.getByRole('switch', { name: 'Face matching' }).click();
  await button(app, 'Turn off and erase').click();
  await expect(app.getByText('Face matching is off')).toBeVisible();
  expect((await account.api('GET /events/:id', { params: { id } })).faceMatching).toBe(false);
});
