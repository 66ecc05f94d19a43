import type { Feature } from '../../core/feature';
import { countQueues } from './countQueues';

export const admin: Feature<'admin'> = { handlers: { countQueues } };
