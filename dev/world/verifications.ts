import { mediaKey, type MediaAudience } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { World } from './world';

export function plainPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: '#56718a' } })
    .jpeg()
    .toBuffer();
}

/** Stores a file as a device would have, and gives its key. */
export async function addFile(
  world: World,
  ownerId: string,
  audience: MediaAudience,
  content?: Buffer,
  ending = 'jpg',
): Promise<string> {
  const key = mediaKey({ audience, ownerId, fileName: `${randomUUID()}.${ending}` });
  await world.standIns.media.put(key, (content ?? (await plainPhoto())).toString('base64'));
  return key;
}

interface Papers {
  legalName?: string;
  dob?: string;
  idImage?: Buffer;
  selfie?: Buffer;
}

/** A pending ID check, through the real handler. */
export async function addSubmission(
  world: World,
  uid: string,
  { legalName = 'Samuel Carter', dob = '1990-04-12', idImage, selfie }: Papers = {},
): Promise<string> {
  const [idImageKey, selfieKey] = await Promise.all([
    addFile(world, uid, 'identity', idImage),
    addFile(world, uid, 'identity', selfie),
  ]);
  const { submissionId } = await world.call(uid, 'verification', 'submit', {
    requestKey: randomUUID(),
    legalName,
    dob,
    idImageKey,
    selfieKey,
  });
  return submissionId;
}
