import type { Feature } from '../../core/feature';

export const verification: Feature<'verification'> = { handlers: {} };
