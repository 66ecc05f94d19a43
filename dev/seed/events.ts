import {
  after,
  boundaryAt,
  DAY,
  dayIn,
  HOUR,
  shiftDay,
  slotProblem,
  weekdayOf,
  type Span,
} from '@footlight/domain';
import { load } from '../../server/src/core/read';
import { refreshLineup } from '../../server/src/features/events/lineup';
import { eventIdFor } from '../../server/src/features/events/newDraft';
import { addBooking } from '../world/bookings';
import { addVerified } from '../world/people';
import type { World } from '../world/world';
import { drawPoster } from './art/poster';
import { OTHER_PROMOTERS, OTHERS_EVENTS } from './programme/others';
import { OWN_EVENTS } from './programme/own';
import type { PlannedEvent } from './programme/plannedEvent';

const PROGRAMME = { ...OWN_EVENTS, ...OTHERS_EVENTS };
const PLANS: [string, PlannedEvent][] = Object.entries(PROGRAMME);
const keyOf = (name: string): string => `sample-${name}`;

/**
 * Each was published two weeks before today, or before its start if that has passed. `ended` is
 * still `published` after this step, so that later ones can sell and scan before `endEvents` runs.
 */
export const EVENT_IDS = Object.fromEntries(
  PLANS.map(([name, { promoter }]) => [name, eventIdFor(promoter.id, keyOf(name))]),
) as Record<keyof typeof PROGRAMME, string>;

function spanOf({ when, promoter }: PlannedEvent, now: Date): Span {
  const { timeZone } = promoter.city;
  const earliest = shiftDay(dayIn(now, timeZone), when.inDays);
  const wait = when.weekday === undefined ? 0 : (when.weekday - weekdayOf(earliest) + 7) % 7;
  const startAt =
    when.hour === undefined
      ? new Date((Math.floor(now.getTime() / HOUR) - 3) * HOUR)
      : boundaryAt(shiftDay(earliest, wait), when.hour * 60, timeZone);
  return { startAt, endAt: after(startAt, when.hours * HOUR) };
}

async function fillLineup(
  world: World,
  eventId: string,
  plan: PlannedEvent,
  night: Span,
): Promise<void> {
  const { promoter, booked = [], invited = [] } = plan;
  const confirmed = [...(plan.confirmed ?? [])];
  for (const [turn, id] of booked.entries()) {
    const share = (plan.when.hours * HOUR) / booked.length;
    const set = {
      startAt: after(night.startAt, turn * share),
      endAt: after(night.startAt, (turn + 1) * share),
    };
    const schedule = await load(world.collection('schedules').doc(id));
    // On some dates a private booking has taken the slot.
    if (slotProblem(schedule, set)) {
      confirmed.push(id);
      continue;
    }
    const act = { id, serviceId: `${id}_0` };
    await addBooking(world, {
      ...set,
      act,
      eventId,
      customerId: promoter.id,
      street: plan.venue[1],
      eventType: 'clubNight',
      state: 'paid',
    });
    await refreshLineup(world, eventId);
  }
  for (const actId of [...confirmed, ...invited]) {
    world.advance(1000);
    await world.call(promoter.id, 'events', 'invite', { eventId, actId });
    if (confirmed.includes(actId))
      await world.call(actId, 'events', 'answerInvitation', { eventId, accepts: true });
  }
}

async function seedEvent(
  today: World,
  name: string,
  plan: PlannedEvent,
  posterKey: string,
): Promise<void> {
  const { promoter, title, category, description } = plan;
  const [venueName, address, lat, lng] = plan.venue;
  const span = spanOf(plan, today.now());
  const world = today.at(after(span.startAt < today.now() ? span.startAt : today.now(), -14 * DAY));
  const { eventId } = await world.call(promoter.id, 'events', 'save', {
    requestKey: keyOf(name),
    details: {
      ...{ title, category, description, posterKey, venueName, address, lat, lng },
      cityId: promoter.city.id,
      startAt: span.startAt.toISOString(),
      endAt: span.endAt.toISOString(),
    },
  });
  for (const [index, [tier, [price, quantity]]] of Object.entries(plan.tiers).entries()) {
    await world.call(promoter.id, 'events', 'saveTier', {
      eventId,
      requestKey: keyOf(`tier-${index}`),
      details: { name: tier, priceCents: price * 100, quantity },
    });
  }
  await fillLineup(world, eventId, plan, span);
  if (!plan.isDraft) await world.call(promoter.id, 'events', 'publish', { eventId });
}

export async function seedEvents(world: World): Promise<void> {
  const lastYear = world.at(after(world.now(), -200 * DAY));
  await Promise.all(
    OTHER_PROMOTERS.map(({ id, name, city }) =>
      addVerified(lastYear, 'promoter', { id, displayName: name, city }),
    ),
  );
  // One at a time, since the emulator makes overlapping transactions wait for seconds.
  for (const [name, plan] of PLANS) {
    await seedEvent(world, name, plan, await drawPoster(world, plan.promoter.id, plan));
  }
}
