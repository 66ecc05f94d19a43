import type { World } from '../world/world';

export async function seedBookings(_world: World): Promise<void> {}
