import type { Role, User } from '@footlight/domain';
import { randomUUID } from 'node:crypto';
import { NEW_YORK } from './cities';
import type { World } from './world';

/** Someone who has finished signing up: by default an unverified Member in New York. */
export async function addPerson(world: World, details: Partial<User> = {}): Promise<User> {
  const id = details.id ?? randomUUID().replaceAll('-', '').slice(0, 20);
  const user: User = {
    id,
    authId: id,
    displayName: 'Sam Carter',
    email: `${id}@footlight.test`,
    phone: null,
    avatarKey: null,
    roles: ['member'],
    city: NEW_YORK,
    lat: null,
    lng: null,
    language: 'en',
    verification: 'none',
    verifiedAt: details.verification === 'verified' ? world.now() : null,
    blockedUserIds: [],
    savedActIds: [],
    mutedTopics: [],
    termsAcceptedAt: world.now(),
    createdAt: world.now(),
    ...details,
  };
  await Promise.all([
    world.auth.createUser({ uid: id, email: user.email, emailVerified: true }),
    world.collection('users').doc(id).set(user),
  ]);
  return user;
}

export function addVerified(
  world: World,
  role: Exclude<Role, 'member'>,
  details: Partial<User> = {},
): Promise<User> {
  return addPerson(world, { roles: ['member', role], verification: 'verified', ...details });
}
