import type { Feature } from '../../core/feature';

export const door: Feature<'door'> = { handlers: {} };
