import type { World } from '../world/world';

export async function seedPayouts(_world: World): Promise<void> {}
