import type { World } from '../world/world';

export async function seedActs(_world: World): Promise<void> {}
