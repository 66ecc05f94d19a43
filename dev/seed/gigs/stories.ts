import { after, DAY, dayIn, shiftDay, type Day } from '@footlight/domain';
import { list } from '../../../server/src/core/read';
import { LOGINS } from '../../logins';
import { AUSTIN } from '../../world/cities';
import type { World } from '../../world/world';
import { hostId } from './hosts';
import { saturday } from './pastGigs';
import { playStory, type Story } from './playStory';

type Plot = Omit<Story, 'customerId' | 'actId' | 'street'>;

function memberStories(today: Day): Story[] {
  const hiring = (actId: string, plot: Plot): Story => ({
    ...plot,
    actId,
    customerId: LOGINS.member.id,
    street: '410 Alder Street',
  });
  const week = (weeks: number): Day => saturday(today, weeks);
  return [
    hiring('marigold', {
      when: [week(6), 20, 3],
      eventType: 'party',
      ending: 'requested',
      note: 'Housewarming, about 40 people, mostly outdoors.',
    }),
    hiring('june-calloway', {
      when: [week(1), 18, 2],
      eventType: 'party',
      ending: 'paid',
      note: "My parents' 40th anniversary. They love Patsy Cline.",
    }),
    hiring('marty-okoye', { when: [week(-2), 19, 2], eventType: 'corporate', ending: 'completed' }),
    hiring('kilowatt', {
      when: [week(4), 20, 4],
      eventType: 'party',
      ending: 'cancelled',
      by: 'entertainer',
      reason: "I'm so sorry. My sister has moved her wedding to that weekend.",
    }),
    hiring('velvet-armadillo', {
      when: [week(3), 18, 3],
      eventType: 'birthday',
      ending: 'declined',
      reason: "We're on the road that week. Have a great party!",
    }),
    hiring('static-jay', { when: [week(2), 17, 2], eventType: 'party', ending: 'expired' }),
    hiring('low-tide', {
      when: [week(-1), 17, 4],
      eventType: 'corporate',
      ending: 'disputed',
      reason:
        'We booked four hours, but the music started ninety minutes late because a speaker was missing.',
    }),
  ];
}

function entertainerStories(today: Day): Story[] {
  const actId = LOGINS.entertainer.id;
  const playing = (host: string, street: string, plot: Plot): Story => ({
    ...plot,
    actId,
    customerId: hostId(host),
    street,
  });
  const day = (days: number): Day => shiftDay(today, days);
  return [
    playing('Tyler', '77 Rainey Street', {
      when: [day(-4), 19, 4],
      eventType: 'party',
      ending: 'disputed',
      reason: 'The venue cut the power at ten, so we only got three of our four hours.',
    }),
    playing('Grace', 'Laurel House, 9 Lake Road', {
      when: [day(-1), 13, 3],
      eventType: 'wedding',
      ending: 'completed',
    }),
    playing('Mateo', '2210 Holly Street', {
      when: [day(-1), 19, 3],
      eventType: 'birthday',
      ending: 'paid',
    }),
    playing('Rosa', 'The Foundry, 12 Mill Street', {
      when: [day(3), 14, 4],
      eventType: 'corporate',
      ending: 'paid',
      note: 'Product launch. Load in at the side door.',
    }),
    playing('Owen', '88 Juniper Lane', {
      when: [day(5), 15, 3],
      eventType: 'party',
      ending: 'cancelled',
      reason: 'Our roof is leaking, so the party is off.',
    }),
    playing('Hannah', '301 Barton Road', {
      when: [day(11), 13, 2],
      eventType: 'other',
      ending: 'declined',
      reason: "I'm in the studio that day.",
    }),
    playing('Darius', '640 Cedar Bend', {
      when: [day(13), 14, 2],
      eventType: 'party',
      ending: 'expired',
    }),
    playing('Elena', 'Pecan Grove, 5 Orchard Way', {
      when: [saturday(today, 5), 17, 5],
      eventType: 'wedding',
      ending: 'requested',
      note: '120 guests. Disco and Motown early, then whatever keeps them going.',
    }),
    playing('Caleb', '1406 Garden Avenue', {
      when: [saturday(today, 7), 20, 3],
      eventType: 'birthday',
      ending: 'requested',
    }),
    {
      actId,
      customerId: LOGINS.member.id,
      street: '410 Alder Street',
      when: [saturday(today, 3), 18, 3.5],
      eventType: 'birthday',
      ending: 'accepted',
    },
  ];
}

async function markOldNewsRead(world: World): Promise<void> {
  const notifications = world.collection('notifications');
  const batch = world.db.batch();
  for (const { id, createdAt } of await list(
    notifications.where('createdAt', '<', after(world.now(), -DAY)),
  )) {
    batch.update(notifications.doc(id), { readAt: createdAt });
  }
  await batch.commit();
}

/** Gives the Member's and the entertainer's logins a booking in every state. */
export async function seedStories(world: World): Promise<void> {
  const today = dayIn(world.now(), AUSTIN.timeZone);
  // One at a time: the emulator locks a whole collection for the query in an accept.
  for (const story of [...entertainerStories(today), ...memberStories(today)])
    await playStory(world, story);
  await markOldNewsRead(world);
}
