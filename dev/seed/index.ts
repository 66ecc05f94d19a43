import { indexAct } from '../../server/src/features/discover/indexAct';
import { refreshOffer } from '../../server/src/features/events/offer';
import type { Addresses } from '../addresses';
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

export async function fillMarketplace(world: World): Promise<void> {
  for (const step of STEPS) await step(world);
  for (const { id } of await world.collection('entertainerProfiles').listDocuments())
    await indexAct(world, id);
  for (const { id } of await world.collection('events').listDocuments())
    await refreshOffer(world, id);
}

/** Triggers are off meanwhile: thousands of past notifications would each start one. */
export async function seed(world: World, addresses: Addresses): Promise<void> {
  const turnTriggers = (verb: 'enable' | 'disable'): Promise<Response> =>
    fetch(`${addresses.url('hub')}/functions/${verb}BackgroundTriggers`, { method: 'PUT' });
  await turnTriggers('disable');
  await fillMarketplace(world);
  await turnTriggers('enable');
}
