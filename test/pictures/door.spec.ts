import { LOGINS } from '../../dev/logins';
import { EVENT_IDS } from '../../dev/seed/events';
import { inviteToDoor } from '../../dev/world/door';
import { addPerson } from '../../dev/world/people';
import { buyTickets } from '../../dev/world/tickets';
import { tiersOf } from '../../server/src/features/events/ownEvent';
import { expect, test } from '../support/browser';
import { fakeCamera } from '../support/fakeCamera';
import { capture } from './capture';

const camera = fakeCamera('pictures');
const IN_AUSTIN = { timezoneId: 'America/Chicago', permissions: ['camera'] };
const eventId = EVENT_IDS.running;
test.use({ launchOptions: camera.launchOptions });

test('the door', async ({ world, open }) => {
  const visitor = await addPerson(world, { displayName: 'Lena Fox' });
  await buyTickets(world, visitor.id, (await tiersOf(world, eventId))[0], 2);
  const holder = await open(visitor.id, `/tickets/${eventId}`, IN_AUSTIN);
  await camera.show(await holder.getByRole('img', { name: 'QR code, ticket 1' }).screenshot(), {
    heldSeconds: 2,
    awaySeconds: 0,
  });

  const { token } = await inviteToDoor(world, { id: eventId, promoterId: LOGINS.promoter.id });
  const invitee = await open(
    (await addPerson(world)).id,
    `/door/${eventId}/join/${token}`,
    IN_AUSTIN,
  );
  await expect(invitee.getByRole('button', { name: 'Join the door staff' })).toBeVisible();
  await capture(invitee, 'door-invitation');

  const page = await open(LOGINS.doorStaff.id, '/door', IN_AUSTIN);
  await expect(page.getByRole('heading', { name: 'Open Decks' })).toBeVisible();
  await capture(page, 'door-shifts');
  await page.getByRole('button', { name: 'Scan tickets' }).first().click();
  await expect(page.getByRole('heading', { name: 'Admitted' })).toBeVisible();
  await capture(page, 'door-scanner');

  await page.getByRole('button', { name: 'Enter code' }).click();
  await page.getByLabel('Door reference').fill('K7Q2-9XMD');
  await page.getByRole('button', { name: 'Check ticket' }).click();
  await expect(page.getByRole('heading', { name: 'Not a ticket' })).toBeVisible();
  await capture(page, 'door-code');

  await page.getByRole('button', { name: 'Find by name' }).click();
  await page.getByRole('searchbox', { name: 'First or last name' }).fill('ma');
  await expect(
    page
      .getByRole('dialog')
      .getByText(/^General/)
      .first(),
  ).toBeVisible();
  await capture(page, 'door-search');

  const small = await open(LOGINS.doorStaff.id, `/door/${eventId}`, {
    ...IN_AUSTIN,
    locale: 'de-DE',
    viewport: { width: 320, height: 640 },
  });
  await expect(small.getByRole('heading', { name: /^Schon um/ })).toBeVisible();
  await capture(small, 'door-scanner-small-de');
});
