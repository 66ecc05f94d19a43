import type { World } from '../world/world';

export async function seedOrders(_world: World): Promise<void> {}
