import type { Feature } from '../../core/feature';

export const discover: Feature<'discover'> = { handlers: {} };
