import { LOGINS } from '../logins';
import { AUSTIN } from '../world/cities';
import { addPerson, addVerified } from '../world/people';
import type { World } from '../world/world';

export async function seedPeople(world: World): Promise<void> {
  const details = ({ id, name }: { id: string; name: string }): object => ({
    id,
    displayName: name,
    city: AUSTIN,
  });
  await Promise.all([
    addPerson(world, details(LOGINS.member)),
    addPerson(world, details(LOGINS.doorStaff)),
    addVerified(world, 'promoter', details(LOGINS.promoter)),
    addVerified(world, 'admin', details(LOGINS.admin)),
  ]);
}
