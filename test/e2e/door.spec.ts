import { showReference } from '@footlight/domain';
import { expect, test } from '../support/browser';
import { copySharedUrl } from '../support/clipboard';
import { addPerson } from '../../dev/world/people';
import { passOn } from '../../dev/world/tickets';
import { addSoldNight, refundAsPromoter } from '../support/sales';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function enter(page, code, verdict) {
  await page.getByLabel('Door reference').fill(code);
  await button(page, 'Check ticket').click();
  await expect(page.getByRole('heading', { name: verdict })).toBeVisible();
}

test('without a camera, codes are typed and each refusal has its own words', async ({
  world,
  open,
}) => {
  const [{ event, tickets }, elsewhere] = await Promise.all([
    addSoldNight(world, { qty: 3 }),
    addSoldNight(world),
  ]);
  const [good, refunded, given] = tickets;
  await refundAsPromoter(world, event, refunded);
  await passOn(world, given, elsewhere.buyer.id);
  const door = await open(event.promoterId, `/door/${event.id}`);
  await expect(door.getByText('No access to the camera')).toBeVisible();

  await enter(door, elsewhere.ticket.code, 'Ticket for another event');
  await enter(door, refunded.reference, 'Refunded');
  await enter(door, given.reference, 'Passed to someone else');
  await enter(door, 'AAAA-AAAA', 'Not a ticket');
  await expect(door.getByLabel('Door reference')).toHaveValue('AAAA-AAAA');

  await enter(door, showReference(good.reference).toLowerCase(), 'Admitted');
  await expect(door.getByText('General · 1 of 3', { exact: true })).toBeVisible();
  await expect(door.getByText('1 checked in')).toBeVisible();
  await button(door, 'Undo').click();
  await expect(door.getByText('0 checked in')).toBeVisible();

  // The scan reaches the server, and its answer is lost.
  await door.route('**/door', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await enter(door, good.reference, "Couldn't check this ticket");
  await expect(door.getByText('1 checked in')).toBeVisible();
  await button(door, 'Retry').click();
  await expect(door.getByRole('heading', { name: 'Admitted' })).toBeVisible();
});

test("offline, the scanner doesn't say that it is ready", async ({ world, open }) => {
  const { event } = await addSoldNight(world);
  const page = await open(event.promoterId, `/door/${event.id}`);
  await expect(page.getByRole('heading', { name: 'Ready' })).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'No connection' })).toBeVisible();
});

test('invited staff admit a guest by name until they are removed', async ({ world, open }) => {
  const { event } = await addSoldNight(world);
  const helper = await addPerson(world, { displayName: 'Theo Brandt' });
  const promoter = await open(
    event.promoterId,
    `/promoter/events/${event.id}/sales?view=attendance`,
    {
      permissions: ['clipboard-read', 'clipboard-write'],
    },
  );
  await button(promoter, 'Guest list').click();
  await button(promoter, 'Add a guest').click();
  await button(promoter, 'Issue 1 free ticket').click();
  await expect(promoter.getByText('Enter a name of up to 60 characters.')).toBeVisible();
  await promoter.getByLabel("Guest's name").fill('Zoë Whitfield');
  await button(promoter, 'Issue 1 free ticket').click();
  await expect(promoter.getByText('1 guest ticket')).toBeVisible();

  await button(promoter, 'Back').click();
  await button(promoter, 'Door staff').click();
  await promoter.getByLabel('Who are you inviting?').fill('Theo');
  const link = await copySharedUrl(button(promoter, 'Create invitation link'));

  const door = await open(helper.id, new URL(link).pathname);
  await button(door, 'Join the door staff').click();
  await expect(door.getByText('No access to the camera')).toBeVisible();
  await button(door, 'Find by name').click();
  await door.getByRole('searchbox', { name: 'First or last name' }).fill('zoe');
  await button(door, 'Admit').click();
  await expect(button(door.getByRole('dialog'), 'Undo')).toBeVisible();
  await button(door, 'Close').click();
  await expect(door.getByText('1 checked in')).toBeVisible();
  await expect(door.getByText(/[$@]/).filter({ visible: true })).toHaveCount(0);

  await button(promoter, 'Remove Theo Brandt').click();
  await button(promoter, 'Remove from the door').click();
  await expect(promoter.getByText('Only you on the door')).toBeVisible();
  await door.reload();
  await expect(door.getByText("You're not on this door")).toBeVisible();
});
