import type { World } from '../world/world';

export async function seedChats(_world: World): Promise<void> {}
