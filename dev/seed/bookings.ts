import type { World } from '../world/world';
import { seedHosts } from './gigs/hosts';
import { seedPastGigs } from './gigs/pastGigs';
import { seedStories } from './gigs/stories';

export async function seedBookings(world: World): Promise<void> {
  const hosts = await seedHosts(world);
  await seedPastGigs(world, hosts);
  await seedStories(world);
}
