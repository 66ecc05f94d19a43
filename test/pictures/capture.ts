import { expect } from '@playwright/test';

/** Writes the screen to `screens/`, light and dark, once nothing on it is loading. */
export async function capture(page, name) {
  await expect(page.getByTestId('skeleton').filter({ visible: true })).toHaveCount(0);
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(400);
    await page.screenshot({
      path: `screens/${name}-${colorScheme}.png`,
      style: '[data-testid="login-switcher"] { display: none }',
    });
  }
}
