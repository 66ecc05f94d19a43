import type { Findings } from '@footlight/domain';
import { useAnswer, type Read } from '../core/actions';
import { UNSAVED } from '../core/live';

/** Each call writes an audit entry, so focus and reconnect events do not refetch it. */
export function useLookUp(text: string): Read<Findings> {
  return useAnswer(
    'support',
    'lookUp',
    { text },
    { meta: UNSAVED, gcTime: 0, staleTime: Infinity },
  );
}
