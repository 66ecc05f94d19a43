import { expect } from '@playwright/test';

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
export const typeIn = (page, name, text) => page.getByRole('textbox', { name }).fill(text);
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const jpeg = (name, buffer) => ({ name, mimeType: 'image/jpeg', buffer });

export async function chooseFiles(page, button, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(files);
}

export async function expectDrawn(image) {
  await expect.poll(() => image.evaluate(({ naturalWidth }) => naturalWidth)).toBeGreaterThan(0);
}

/** From the ID photo's step of the verification form to its last one. */
export async function addIdentityPhotos(page, idImage, selfie) {
  for (const [name, photo] of Object.entries({ 'ID photo': idImage, Selfie: selfie })) {
    await expect(shown(page, `of 5: ${name}`)).toBeVisible();
    await chooseFiles(page, 'Choose a photo', jpeg('photo.jpg', photo));
    await expectDrawn(page.getByRole('img', { name }));
    await press(page, 'Continue');
  }
}
