import { LOGINS } from '../../dev/logins';
import { drawPortrait } from '../../dev/seed/art/portrait';
import { drawIdCard } from '../../dev/seed/idCard';
import { addPerson } from '../../dev/world/people';
import { expect, test } from '../support/browser';
import { addIdentityPhotos, expectDrawn, press, shown, typeIn } from '../support/studio';
import { capture } from './capture';

test('verification, from both sides', async ({ world, open }) => {
  const [name, dob] = ['Lena Marsh', '1993-05-21'];
  const [person, selfie] = await Promise.all([
    addPerson(world, { displayName: name }),
    drawPortrait(name),
  ]);
  const page = await open(person.id, '/verification');
  const captureWith = async (text, picture) => {
    await expect(shown(page, text)).toBeVisible();
    await capture(page, `verification-${picture}`);
  };
  await captureWith("What you'll need", 'start');
  await press(page, 'Start verification');
  await typeIn(page, 'Legal name', name);
  await captureWith('Step 1', 'name');
  await press(page, 'Continue');
  await page.getByLabel('Date of birth').fill(dob);
  await press(page, 'Continue');
  await captureWith('Step 3', 'id-photo');
  await addIdentityPhotos(page, await drawIdCard(selfie, name, dob), selfie);
  await captureWith('Step 5', 'review');
  await press(page, 'Send for review');
  await captureWith('ID photo and selfie sent', 'pending');

  const desk = await open(LOGINS.admin.id, '/admin?section=verification', {
    viewport: { width: 1360, height: 860 },
  });
  await press(desk, /^Lena Marsh/);
  await expectDrawn(desk.getByAltText('ID photo'));
  await capture(desk, 'console-id-checks');
  await press(desk, 'Approve');
  await captureWith('What was checked', 'verified');
  await press(desk, 'Revoke verification');
  await typeIn(desk, 'Reason', 'This ID has been reported lost. Please send your new one.');
  await capture(desk, 'console-revoke');
  await press(desk, 'Revoke and notify');
  await captureWith("The reviewer's reason", 'revoked');
  await desk.getByRole('tab', { name: 'Audit log' }).click();
  await press(desk, /^Revoked a verification.*Lena Marsh/);
  await capture(desk, 'console-audit-log');
});
