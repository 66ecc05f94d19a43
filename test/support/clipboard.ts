import { expect } from '@playwright/test';

/** Clicks a share button and returns the URL. It doesn't wait for the toast, which a push can replace. */
export async function copySharedUrl(shareButton) {
  const page = shareButton.page();
  const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await shareButton.click();
  await expect.poll(readClipboard).not.toBe('');
  return readClipboard();
}
