import { randomUUID } from 'node:crypto';
import type { World } from './world';

export function say(
  world: World,
  uid: string,
  conversationId: string,
  body: string,
): Promise<void> {
  return world.call(uid, 'chat', 'send', { conversationId, body, key: randomUUID() });
}

export function askSupport(world: World, uid: string, body: string): Promise<void> {
  return world.call(uid, 'support', 'ask', { body, key: randomUUID() });
}
