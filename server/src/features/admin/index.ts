import type { Feature } from '../../core/feature';

export const admin: Feature<'admin'> = { handlers: {} };
