import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readZip } from '../apps/server/test/read-zip';
import { stageEvent } from '../apps/server/test/staged-event';
import { expect, test } from './support/fixtures';
import { button, expectAccessible } from './support/page';

const checkbox = (page: Page, name: string | RegExp) => page.getByRole('checkbox', { name, exact: true });

async function downloadZip(page: Page) {
  const download = page.waitForEvent('download');
  await button(page, 'Download ZIP').click();
  const names = [...(await readZip(await readFile(await (await download).path()))).keys()].sort();
  await expect(page.getByText(/\d+ files? exported/)).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Done' }).click();
  return names;
}

test('a book creator picks the best photos and exports them', async ({ app, account }) => {
  const { event, photos, subjects } = await stageEvent(account);
  const { ana, bea } = subjects;
  await app.setViewportSize({ width: 1280, height: 900 });
  await app.goto(`/app/event/${event.id}/share`);

  await test.step('Share lists the subjects, renames one and opens them all', async () => {
    await button(app, `Rename ${subjects.cy.label}`).click();
    await app.getByRole('textbox', { name: 'Name', exact: true }).fill('Cy');
    await button(app, 'Save').click();
    await expect(button(app, /^Cy, /)).toBeVisible();
    await app.getByRole('button', { name: 'All subjects' }).click();
  });

  await test.step('the couple together', async () => {
    await button(app, 'Select').click();
    for (const { label } of [ana, bea]) await checkbox(app, new RegExp(`^${label}, `)).click();
    await button(app, 'Together').click();
    await expect(button(app, 'All kept 2')).toBeVisible();
    await button(app, 'Nobody else 1').click();
    await expect(button(app, 'Open couple.JPG')).toBeVisible();
    await button(app, `Leave out ${bea.label}`).click();
  });

  await test.step('best N, adjusted by hand, is still there after a reload', async () => {
    await expect(button(app, 'All kept 5')).toBeVisible();
    await app.getByRole('textbox', { name: 'Photos in the book' }).fill('5');
    await button(app, 'Pick best').click();
    await expect(button(app, 'Picks 4')).toBeVisible();
    await expect(app.getByText('No more to suggest')).toBeVisible();
    await expect(app.getByText('Small for print')).toHaveCount(1);
    const saved = app.waitForResponse((reply) => reply.request().method() === 'PATCH');
    await checkbox(app, 'Pick group.JPG').click();
    await saved;
    await app.reload();
    await expect(button(app, 'Picks 3')).toBeVisible();
    await expectAccessible(app);
  });

  await test.step('a swap shows what came in, can be undone, and takes nothing out without a replacement', async () => {
    await button(app, /^Swap ana/).click();
    await expect(app.getByText(/^ana\w*\.JPG replaces ana/)).toBeVisible();
    await expect(app.getByText('Swapped in')).toBeVisible();
    await button(app, 'Undo').click();
    await expect(app.getByText('Swapped in')).toBeHidden();
    await button(app, 'Swap couple.JPG for another').click();
    await expect(app.getByText('couple.JPG stays')).toBeVisible();
  });

  await test.step('coverage offers the photos of somebody who is missing', async () => {
    await button(app, /^Cy, No picks/).click();
    await checkbox(app, 'Pick group.JPG').click();
    await expect(button(app, /^Cy, 1 pick/)).toBeVisible();
    await button(app, 'Picks 4').click();
  });

  await test.step('a rejected pick is set aside, and returns', async () => {
    await account.api('PATCH /photos/:id', { params: { id: photos.group }, body: { cullState: 'rejected' } });
    await button(app, 'Review').click();
    await button(app, 'Keep group.JPG').click();
    await expect(button(app, 'Picks 4')).toBeVisible();
  });

  await test.step('paste names', async () => {
    await button(app, /^More for /).click();
    await app.getByRole('button', { name: 'Paste file names' }).click();
    await app.getByRole('textbox', { name: 'File names' }).fill('BEA.cr3; missing_1');
    await button(app, 'Add to the book').click();
    await expect(app.getByText('1 photo added. 1 name did not match.')).toBeVisible();
    await button(app, 'Done').click();
  });

  await test.step('reorder by dragging and by button', async () => {
    const order = async () =>
      (await account.api('GET /events/:id/books', { params: { id: event.id } })).books[0].photoIds;
    await button(app, 'Open bea.JPG').dragTo(button(app, /^Open ana/));
    await expect.poll(async () => (await order())[0]).toBe(photos.bea);
    await button(app, 'Move small.JPG').click();
    await button(app, 'Move to the place of couple.JPG').click();
    await expect.poll(async () => (await order())[2]).toBe(photos.small);
  });

  await test.step('export the picks in that order', async () => {
    await button(app, 'Export 5 picks').click();
    await expect(app.getByText('1 photo is under 2400 px')).toBeVisible();
    expect(await downloadZip(app)).toEqual([
      '001_bea.jpg',
      expect.stringMatching(/^002_ana/),
      '003_small (small for print).jpg',
      '004_couple.jpg',
      '005_group.jpg',
    ]);
  });

  await test.step('the book is in the list', async () => {
    await app.goto(`/app/event/${event.id}/book`);
    await expect(button(app, `${ana.label}, 5 photos`)).toBeVisible();
  });

  await test.step("export every subject's originals in folders", async () => {
    await app.goto(`/app/event/${event.id}/subjects`);
    await button(app, 'More for subjects').click();
    await app.getByRole('button', { name: 'Export every subject' }).click();
    await app.getByRole('radio', { name: 'Originals' }).click();
    await expect(app.getByText('Smith Wedding - Subjects - Originals.zip')).toBeVisible();
    const names = await downloadZip(app);
    expect(names).toHaveLength(9);
    expect(names).toContain(`${bea.label}/003_bea.JPG`);
  });
});
