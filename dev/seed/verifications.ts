import type { World } from '../world/world';

export async function seedVerifications(_world: World): Promise<void> {}
