import { after, DAY, type User } from '@footlight/domain';
import { LOGINS } from '../logins';
import { AUSTIN } from '../world/cities';
import { addPerson, addVerified } from '../world/people';
import type { World } from '../world/world';
import { storePublic } from './art/canvas';
import { drawPortrait } from './art/portrait';

async function detailsOf(
  world: World,
  { id, name }: { id: string; name: string },
): Promise<Partial<User>> {
  return {
    id,
    displayName: name,
    city: AUSTIN,
    avatarKey: await storePublic(world, id, 'avatar.jpg', await drawPortrait(id)),
  };
}

export async function seedPeople(today: World): Promise<void> {
  const world = today.at(after(today.now(), -400 * DAY));
  await addPerson(world, await detailsOf(world, LOGINS.member));
  await addPerson(world, await detailsOf(world, LOGINS.doorStaff));
  await addVerified(world, 'promoter', await detailsOf(world, LOGINS.promoter));
  await addVerified(world, 'admin', await detailsOf(world, LOGINS.admin));
}
