import { addPerson, addVerified } from '../../dev/world/people';
import { addSubmission, plainPhoto } from '../../dev/world/verifications';
import { expect, test } from '../support/browser';
import { addIdentityPhotos, press, shown, typeIn } from '../support/studio';

test('correcting a field from the review step returns to the review', async ({ world, open }) => {
  const page = await open((await addPerson(world)).id, '/verification/steps');
  await typeIn(page, 'Legal name', 'Sam Carte');
  await press(page, 'Continue');
  await page.getByLabel('Date of birth').fill('1990-04-12');
  await press(page, 'Continue');
  await addIdentityPhotos(page, await plainPhoto(), await plainPhoto());

  await press(page, /^Sam Carte/);
  await typeIn(page, 'Legal name', 'Samuel Carter');
  await press(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Send for review' })).toBeVisible();
  await expect(shown(page, 'Samuel Carter')).toBeVisible();
});

test('on a phone, Back goes from an ID check to its queue and then to the console menu', async ({
  world,
  open,
}) => {
  const [applicant, admin] = await Promise.all([addPerson(world), addVerified(world, 'admin')]);
  const submissionId = await addSubmission(world, applicant.id);
  const page = await open(admin.id, `/admin?section=verification&id=${submissionId}`);
  await press(page, 'Approve');
  await expect(shown(page, 'Approved by')).toBeVisible();

  await press(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Rejected' })).toBeVisible();
  await press(page, 'Back');
  await expect(page.getByRole('button', { name: 'Audit log' })).toBeVisible();
});
