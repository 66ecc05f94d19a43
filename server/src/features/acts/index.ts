import type { Feature } from '../../core/feature';

export const acts: Feature<'acts'> = { handlers: {} };
