import { expect, sample, test, tinyJpeg } from './support/fixtures';
import { expectAccessible } from './support/page';
import { at, button, eventWith, importFiles, namesOnScreen, safety, startRelay, tiles } from './support/stream';

test('select mode keeps, rejects, hides, deletes and restores, with undo, and a second device agrees', async ({
  app,
  account,
  context,
}) => {
  const eventId = await eventWith(account, 4);
  const second = await context.newPage();
  for (const page of [second, app]) await page.goto(`/app/event/${eventId}`);
  await expect.poll(() => namesOnScreen(app)).toEqual(['4.JPG', '3.JPG', '2.JPG', '1.JPG']);

  async function act(action: string, ...frames: number[]) {
    await button(app, 'Select').click();
    for (const n of frames) await tiles(app, new RegExp(`^${n}.JPG`)).click();
    await button(app, action).click();
    await expect(button(app, 'Select')).toBeVisible();
  }
  await act('Keep', 1, 2);
  await act('Reject', 2, 3);
  // A toast can be gone before it has stopped sliding on a busy machine.
  await app.getByRole('status').filter({ hasText: '2 photos rejected' }).getByLabel('Undo').dispatchEvent('click');
  await expect(button(app, 'Kept 2')).toBeVisible();
  for (const page of [app, second]) {
    await expect(tiles(page, /^[12].JPG.*kept by you/)).toHaveCount(2);
    await expect(tiles(page, /^3.JPG.*not culled yet/)).toHaveCount(1);
  }

  await act('Hide from guests', 1);
  await act('Delete', 4);
  await expect(tiles(second, /^1.JPG.*kept by you, hidden from guests/)).toHaveCount(1);
  await expect(safety(second)).toContainText('All 3 safe');
  await button(app, 'Deleted 1').click();
  await act('Restore', 4);
  await expect(app.getByText('Nothing deleted')).toBeVisible();
  await expect(button(second, 'All 4')).toBeVisible();
  await expectAccessible(second);
});

test('the viewer swipes, zooms an edit to 100%, and the keyboard culls', async ({ app, account }) => {
  const eventId = await eventWith(account, 3, sample);
  await account.analysed(eventId);
  await app.setViewportSize({ width: 1280, height: 800 });
  await app.goto(`/app/event/${eventId}`);
  await expect(tiles(app)).toHaveCount(3);
  await app.keyboard.press('Control+a');
  await app.keyboard.press('k');
  await expect(button(app, 'Kept 3')).toBeVisible();
  await app.keyboard.press('Escape');
  await app.keyboard.press('2');
  await expect(app).toHaveURL(/filter=kept/);
  const [first, next] = await namesOnScreen(app);
  await app.keyboard.press('ArrowRight');
  await app.keyboard.press('o');

  const viewer = app.getByRole('dialog', { name: 'Photo viewer' });
  const picture = viewer.getByRole('img', { name: /JPG$/ });
  await expect(picture).toHaveAccessibleName(first);
  await app.keyboard.press('x');
  // It has left the Kept list, and stays on show.
  await expect(viewer.getByRole('button', { name: 'Reject' })).toHaveAttribute('aria-pressed', 'true');
  await expect(viewer).toContainText('1 of 3');

  await app.mouse.move(700, 400);
  await app.mouse.down();
  await app.mouse.move(200, 400, { steps: 8 });
  await app.mouse.up();
  await expect(picture).toHaveAccessibleName(next);
  const {
    id: photoId,
    width,
    height,
  } = (await account.photos(eventId)).find((photo) => photo.cameraFileName === next)!;
  await account.api('POST /edits', { body: { photoId, params: { contrast: 20 } } });
  await expect(viewer).toContainText('Edited');
  await app.keyboard.press('z');
  // The picture is fitted into its frame by whichever side is tighter.
  const scale = () => picture.boundingBox().then((frame) => Math.min(frame!.width / width, frame!.height / height));
  await expect.poll(scale).toBeCloseTo(1, 3);
  await expect(picture.locator('img')).toHaveCount(3);
  await expect(picture.locator('img').last()).toHaveJSProperty('naturalWidth', width);
  await app.keyboard.press('ArrowLeft');
  await expect(picture).toHaveAccessibleName(first);

  await app.keyboard.press('Control+z');
  await expect(viewer.getByRole('button', { name: 'Keep' })).toHaveAttribute('aria-pressed', 'true');
  await app.keyboard.press('Escape');
  await expect(viewer).toBeHidden();
  await expect
    .poll(async () => (await account.photos(eventId)).map((photo) => photo.cullState))
    .toEqual(['kept', 'kept', 'kept']);
});

test('new shots do not move a scrolled view, and arrive by polling when sockets are blocked', async ({
  app,
  account,
}) => {
  const eventId = await eventWith(account, 0);
  const announce = async (n: number) =>
    account.announce(eventId, await tinyJpeg(), { name: `${n}.JPG`, capturedAt: at(n) });
  for (let n = 1; n <= 130; n++) await announce(n);
  await app.routeWebSocket(/stream/, (socket) => socket.close());
  await app.goto(`/app/event/${eventId}`);
  await expect(safety(app)).toContainText(/0 of 130 safe.*130 on another device/);
  expect(await tiles(app).count()).toBeLessThan(40);

  await tiles(app, /^130.JPG/).hover();
  const oldest = tiles(app, /^1.JPG/);
  await expect(async () => {
    await app.mouse.wheel(0, 10_000);
    await expect(oldest).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  const place = await oldest.boundingBox();
  for (const n of [131, 132]) await announce(n);
  await expect(button(app, '2 new')).toBeVisible();
  expect(await oldest.boundingBox()).toEqual(place);

  // A covered grid once measured its rows as empty, and drew every tile of the event.
  await button(app, 'Tether').click();
  await announce(133);
  await expect(app.getByText('3 new')).toBeAttached();
  expect(await tiles(app).count()).toBeLessThan(40);
  await button(app, 'Back').click();
  expect(await oldest.boundingBox()).toEqual(place);

  await button(app, '3 new').click();
  await expect(tiles(app, /^132.JPG/)).toBeInViewport();
  await expect(button(app, '3 new')).toBeHidden();
});

test('offline, an event opens from its cache, refuses changes, and catches up afterwards', async ({
  app,
  account,
  server,
}) => {
  const eventId = await eventWith(account, 2);
  await account.analysed(eventId);
  const relay = await startRelay(server.url);
  try {
    await app.clock.install();
    await app.goto(`${relay.url}/app/event/${eventId}`);
    await expect(tiles(app).locator('img')).toHaveCount(2);
    await button(app, 'Back').click();
    await expect(app.getByText('Wedding')).toBeVisible();
    // Long enough for the event's feed to close, so that only the cache is left.
    await app.clock.runFor(10_000);

    relay.cut();
    await app.getByText('Wedding').click();
    await expect
      .poll(() =>
        tiles(app)
          .locator('img')
          .evaluateAll((all) => all.map((img: any) => img.naturalWidth)),
      )
      .toEqual([96, 96]);
    await tiles(app, /^1.JPG/).click();
    await button(app, 'Reject').click();
    await expect(app.getByText(/You're offline|cannot be reached/).last()).toBeVisible();
    await button(app, 'Close').click();
    await expect(button(app, 'Rejected 0')).toBeVisible();

    await account.upload(eventId, await tinyJpeg());
    relay.restore();
    await expect(tiles(app)).toHaveCount(3);
  } finally {
    relay.close();
  }
});

test("a second camera's wrong clock is corrected by an offset", async ({ app, account }) => {
  const shot = (Model: string, time: string) =>
    tinyJpeg({ IFD0: { Make: 'Canon', Model }, IFD2: { DateTimeOriginal: `2027:06:19 ${time}` } });
  const frames = [shot('EOS R5', '14:00:00'), shot('EOS R6', '13:01:00'), shot('EOS R5', '14:02:00')];
  const eventId = await eventWith(account, 3, (n) => frames[n - 1]);
  await app.goto(`/app/event/${eventId}`);
  await expect.poll(() => namesOnScreen(app)).toEqual(['3.JPG', '1.JPG', '2.JPG']);

  await button(app, 'More').click();
  await app.getByText('Camera clocks').click();
  const offset = app.getByLabel(/EOS R6/);
  await offset.fill('1:00');
  await offset.press('Enter');
  await expect(app.getByText('Write it with units')).toBeVisible();
  await offset.fill('+99999999999999999d');
  await offset.press('Enter');
  await expect(app.getByRole('alert')).toHaveText('A clock can be corrected by up to 100 years.');
  await offset.fill('+1 hour');
  await expect(app.getByText('First shot: 19 Jun 2027, 14:01:00')).toBeVisible();
  await offset.press('Enter');
  await expect.poll(() => namesOnScreen(app)).toEqual(['3.JPG', '2.JPG', '1.JPG']);
});

test('deleting a selection also takes its queued shots out of the queue', async ({ app, account }) => {
  const eventId = await eventWith(account, 2);
  await app.goto(`/app/event/${eventId}`);
  await safety(app).click();
  await button(app, 'Pause').click();
  await button(app, 'Close').click();
  await importFiles(app, { 'A.JPG': await tinyJpeg(), 'B.JPG': await tinyJpeg() });
  await expect(safety(app)).toContainText('2 of 4 safe');

  await button(app, 'Select').click();
  await button(app, 'Select all').click();
  await button(app, 'Delete').click();
  await button(app, 'Remove').click();
  await expect(safety(app)).toContainText(/No shots yet.*paused/);
  await safety(app).click();
  await expect(app.getByText('Nothing waits on this device')).toBeVisible();

  await app.goto(`/app/event/${eventId}?filter=deleted`);
  await expect(button(app, 'Deleted 2')).toBeInViewport({ ratio: 1 });
});

test("the app follows the system's theme, also while it is busy drawing", async ({ app, account }) => {
  await app.goto(`/app/event/${await eventWith(account, 1)}`);
  await button(app, 'Find').evaluate((find: HTMLElement) => void setInterval(() => find.click()));
  for (let turn = 0; turn < 20; turn++) {
    const colorScheme = turn % 2 ? 'light' : 'dark';
    await app.emulateMedia({ colorScheme });
    await expect(app.locator('html')).toHaveCSS('color-scheme', colorScheme);
  }
});

test('an event is created once, takes another time zone, and leaves no toolbar when deleted elsewhere', async ({
  app,
  account,
}) => {
  await app.goto('/app/');
  await button(app, 'New event').click();
  await app.getByLabel('Name').fill('Gala');
  // Within one task, so that no render comes between them.
  await button(app, 'Create event').evaluate((create: HTMLElement) => [create.click(), create.click()]);
  await button(app, 'Actions for Gala').click();
  await app.getByText('Edit event').click();
  await app.getByLabel('Time zone').fill('new york');
  await button(app, 'America/New_York').click();
  await button(app, 'Save').dblclick();
  const events = async () => (await account.api('GET /events')).events;
  await expect.poll(events).toMatchObject([{ name: 'Gala', timeZone: 'America/New_York' }]);

  const { id } = (await events())[0];
  await app.goto(`/app/event/${id}`);
  await expect(safety(app)).toContainText('No shots yet');
  await account.api('DELETE /events/:id', { params: { id } });
  await expect(app.getByText('This event no longer exists')).toBeVisible();
  await expect(app.getByRole('button')).toHaveText(['', 'Back to events']);
  await button(app, 'Back to events').click();
  await expect(app.getByText('Create your first event')).toBeVisible();
});
