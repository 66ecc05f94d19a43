import type { DoorTicket, LiveEvent, ScanResult, TicketTier } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import type { World } from './world';

type Night = Pick<LiveEvent, 'id' | 'promoterId'>;

/** By default as the promoter. */
export function scanAtDoor(
  world: World,
  { id: eventId, promoterId }: Night,
  code: string,
  { by = promoterId, key = randomUUID() }: { by?: string; key?: string } = {},
): Promise<ScanResult> {
  return world.call(by, 'door', 'scan', { eventId, code, key });
}

export function undoAtDoor(
  world: World,
  { id: eventId, promoterId }: Night,
  ticket: DoorTicket,
): Promise<void> {
  const checkedInAt = ticket.checkedInAt?.toISOString() ?? '';
  return world.call(promoterId, 'door', 'undo', { eventId, ticketId: ticket.id, checkedInAt });
}

export async function inviteToDoor(
  world: World,
  { id: eventId, promoterId }: Night,
  label = 'Main door',
): Promise<{ eventId: string; token: string }> {
  return { eventId, ...(await world.call(promoterId, 'door', 'invite', { eventId, label })) };
}

export async function putOnDoor(world: World, event: Night, uid: string): Promise<void> {
  await world.call(uid, 'door', 'join', await inviteToDoor(world, event));
}

export function addGuest(
  world: World,
  { id: eventId, promoterId }: Night,
  { id: tierId }: Pick<TicketTier, 'id'>,
  {
    name = 'Rio Park',
    qty = 1,
    key = randomUUID(),
  }: { name?: string; qty?: number; key?: string } = {},
): Promise<{ orderId: string }> {
  return world.call(promoterId, 'door', 'addGuest', { eventId, tierId, name, qty, key });
}
