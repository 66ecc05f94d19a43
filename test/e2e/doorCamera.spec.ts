import { load } from '../../server/src/core/read';
import { expect, test } from '../support/browser';
import { fakeCamera } from '../support/fakeCamera';
import { addSoldNight } from '../support/sales';

const camera = fakeCamera('check-07');
test.use({ launchOptions: camera.launchOptions });

test('a ticket’s QR code is admitted once through the camera @check-07', async ({
  world,
  open,
}) => {
  const { event, buyer, ticket } = await addSoldNight(world);
  const holder = await open(buyer.id, `/tickets/${event.id}`);
  const qrCode = await holder.getByRole('img', { name: /QR code/ }).screenshot();
  await camera.show(qrCode, { heldSeconds: 3, awaySeconds: 4 });

  const office = await open(event.promoterId, `/promoter/events/${event.id}/sales?view=attendance`);
  const attendance = office.getByRole('group', { name: 'Checked in' });
  await expect(attendance).toContainText('0% of 1 · 1 still to come');

  const door = await open(event.promoterId, `/promoter/events/${event.id}/sales`, {
    permissions: ['camera'],
  });
  await door.getByRole('button', { name: 'Scan tickets' }).click();
  // Only an admission can be undone. Its heading lasts only until the video loops.
  await expect(door.getByRole('button', { name: 'Undo' })).toBeVisible();
  await expect(door.getByText('1 checked in')).toBeVisible();
  await expect(attendance).toContainText('100% of 1 · 0 still to come');

  const { checkedInAt } = await load(world.collection('tickets').doc(ticket.id));
  const time = checkedInAt.toLocaleTimeString('en-US', {
    timeZone: event.timeZone,
    timeStyle: 'short',
  });
  await expect(
    door.getByRole('heading', { name: `Already checked in at ${time.split(/\s/)[0]}` }),
  ).toBeVisible();
  await expect(door.getByText('1 checked in')).toBeVisible();
});
