import type { Feature } from '../../core/feature';

export const payments: Feature<'payments'> = { handlers: {} };
