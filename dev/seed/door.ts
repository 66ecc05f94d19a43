import type { World } from '../world/world';

export async function seedDoor(_world: World): Promise<void> {}
