import { after, DAY, HOUR, MINUTE, seatsLeftIn, type LiveEvent } from '@footlight/domain';
import { fixedId } from '../../server/src/core/ids';
import { list, load } from '../../server/src/core/read';
import { checkIn } from '../../server/src/features/door/checkIn';
import { endEvents } from '../../server/src/features/events/endEvents';
import { tiersOf } from '../../server/src/features/events/ownEvent';
import { LOGINS } from '../logins';
import { addGuest, inviteToDoor, putOnDoor } from '../world/door';
import type { World } from '../world/world';
import { EVENT_IDS } from './events';

const GUESTS = { 'Imani Brooks': 2, 'Rafael Ortiz': 1, 'June Takahashi': 4, 'Zoë Whitfield': 2 };
/** The share of ticket holders who arrive in each hour after the start. */
const ARRIVALS = [0.14, 0.33, 0.22, 0.12, 0.05];

async function fillGuestList(world: World, event: LiveEvent): Promise<void> {
  const [roomiest] = (await tiersOf(world, event.id)).sort(
    (a, b) => seatsLeftIn(b) - seatsLeftIn(a),
  );
  if (!roomiest) return;
  let left = seatsLeftIn(roomiest);
  for (const [name, qty] of Object.entries(GUESTS)) {
    left -= qty;
    world.advance(50 * MINUTE);
    if (left >= 0) await addGuest(world, event, roomiest, { name, qty });
  }
}

async function letPeopleIn(world: World, event: LiveEvent): Promise<void> {
  const all = await list(world.collection('tickets').where('eventId', '==', event.id).limit(1000));
  const isOver = event.endAt < world.now();
  // The member's ticket for tonight stays unused, to try the scanner with.
  const queue = all
    .filter(({ state, holderId }) => state === 'valid' && (isOver || holderId !== LOGINS.member.id))
    .sort((a, b) => fixedId(a.orderId).localeCompare(fixedId(b.orderId)));
  const expected = queue.length;
  for (const [hour, share] of ARRIVALS.entries()) {
    const then = world.at(after(event.startAt, hour * HOUR + 35 * MINUTE));
    if (then.now() > world.now()) break;
    const arriving = queue
      .splice(0, Math.round(share * expected))
      .filter(({ orderedAt }) => orderedAt < then.now());
    const scannerId = LOGINS.doorStaff.id;
    await Promise.all(
      arriving.map(({ id }) =>
        checkIn(then, { event, ticketId: id, mark: null, scannerId, key: id }),
      ),
    );
  }
}

export async function seedDoor(world: World): Promise<void> {
  await Promise.all(
    [EVENT_IDS.ended, EVENT_IDS.running, EVENT_IDS.afterglow].map(async (id) => {
      const event = await load(world.collection('events').doc(id));
      const hasStarted = event.startAt < world.now();
      const before = world.at(after(hasStarted ? event.startAt : world.now(), -DAY));
      await putOnDoor(before, event, LOGINS.doorStaff.id);
      await inviteToDoor(before, event, 'Carmen, side door');
      await fillGuestList(before, event);
      if (hasStarted) await letPeopleIn(world, event);
    }),
  );
  await endEvents(world);
}
