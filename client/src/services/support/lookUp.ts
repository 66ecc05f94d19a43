import type { Findings } from '@footlight/domain';
import { useAnswer, type Read } from '../core/actions';
import { UNSAVED } from '../core/live';

/** Each call is logged, so it refetches only when the agent returns from a record it listed. */
export function useLookUp(text: string, isFocused: boolean): Read<Findings> {
  return useAnswer(
    'support',
    'lookUp',
    { text },
    { enabled: isFocused, refetchOnWindowFocus: false, gcTime: 0, meta: UNSAVED },
  );
}
