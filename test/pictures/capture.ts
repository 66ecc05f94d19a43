import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';

const REPAINT_DELAY_MS = 400;

const getSkeletons = (page) => page.getByTestId('skeleton').filter({ visible: true });

export async function waitUntilMounted(page) {
  const header = page
    .getByRole('heading')
    .or(page.getByRole('button', { name: /^(Back|Zurück)$/ }));
  await expect(header.first()).toBeVisible();
}

export async function waitUntilLoaded(page) {
  await waitUntilMounted(page);
  await expect.soft(getSkeletons(page), page.url()).toHaveCount(0);
}

export async function saveScreenshot(page, name, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(REPAINT_DELAY_MS);
  await page.screenshot({
    path: `screens/${name}-${colorScheme}.png`,
    style: '[data-testid="login-switcher"] { display: none }',
  });
}

/** Writes the screen to `screens/`, light and dark, once nothing on it is loading, and runs axe on it. */
export async function capture(page, name) {
  await expect(getSkeletons(page)).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await saveScreenshot(page, name, colorScheme);
    await expectAccessible(page, name, colorScheme);
  }
}
