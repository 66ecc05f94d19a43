import type { Feature } from '../../core/feature';

export const tickets: Feature<'tickets'> = { handlers: {} };
