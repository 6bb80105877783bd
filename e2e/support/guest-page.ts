import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

export const shownIds = (page: Page) =>
  page.locator('[data-photo]').evaluateAll((links) => links.map((link) => link.getAttribute('data-photo')));
export const expectShown = (page: Page, ids: string[]) =>
  expect.poll(async () => (await shownIds(page)).sort()).toEqual(ids.toSorted());
export const firstPhotoLoaded = (page: Page) =>
  expect(page.locator('[data-photo] img').first()).not.toHaveJSProperty('naturalWidth', 0);

export async function expectAccessible(page: Page) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() =>
      document.getAnimations().forEach((animation) => animation instanceof CSSTransition && animation.finish()),
    );
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
  }
}
