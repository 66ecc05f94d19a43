import type { World } from '../world/world';

export async function seedEvents(_world: World): Promise<void> {}
