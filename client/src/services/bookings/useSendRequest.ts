import type { ActionInput, ActionOutput } from '@footlight/domain';
import { useCall, useWrite, type Write } from '../core/actions';
import { useIdempotencyKey } from '../core/useIdempotencyKey';

type RequestInput = Omit<ActionInput<'bookings', 'request'>, 'requestKey'>;

/** An unchanged retry reuses its `requestKey`. An edited one gets a new key, so it is never answered with the earlier booking. */
export function useSendRequest(): Write<RequestInput, ActionOutput<'bookings', 'request'>> {
  const call = useCall();
  const sendWithKey = useIdempotencyKey();
  return useWrite(
    (input: RequestInput) =>
      sendWithKey(input, (requestKey) => call('bookings', 'request', { ...input, requestKey })),
    { showsOwnError: true },
  );
}
