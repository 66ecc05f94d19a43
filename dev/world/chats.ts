import { mediaKey } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { plainPhoto } from './verifications';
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

/** Sends a message with a photo, and returns the photo's key. */
export async function sendPhoto(
  world: World,
  uid: string,
  conversationId: string,
  body = '',
  photo?: Buffer,
): Promise<string> {
  const imageKey = mediaKey({
    audience: 'chat',
    ownerId: uid,
    conversationId,
    fileName: `${randomUUID()}.jpg`,
  });
  await world.standIns.media.put(imageKey, (photo ?? (await plainPhoto())).toString('base64'));
  await world.call(uid, 'chat', 'send', { conversationId, body, imageKey, key: randomUUID() });
  return imageKey;
}
