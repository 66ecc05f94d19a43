import { LOGINS } from '../logins';
import type { World } from '../world/world';
import { seedActs } from './acts';
import { seedBookings } from './bookings';
import { seedChats } from './chats';
import { seedDoor } from './door';
import { seedEvents } from './events';
import { seedOrders } from './orders';
import { seedPayouts } from './payouts';
import { seedPeople } from './people';
import { seedVerifications } from './verifications';

const STEPS = [
  seedPeople,
  seedActs,
  seedVerifications,
  seedBookings,
  seedEvents,
  seedOrders,
  seedDoor,
  seedChats,
  seedPayouts,
];

export async function isSeeded(world: World): Promise<boolean> {
  return (await world.collection('users').doc(LOGINS.admin.id).get()).exists;
}

export async function seed(world: World): Promise<void> {
  for (const step of STEPS) await step(world);
}
