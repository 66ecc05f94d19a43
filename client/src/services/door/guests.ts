import type { ActionInput, ActionOutput } from '@footlight/domain';
import { useCall, useWrite, type Write } from '../core/actions';
import { useIdempotencyKey } from '../core/useIdempotencyKey';

type GuestInput = Omit<ActionInput<'door', 'addGuest'>, 'key'>;

export function useAddGuest(): Write<GuestInput, ActionOutput<'door', 'addGuest'>> {
  const call = useCall();
  const sendWithKey = useIdempotencyKey();
  return useWrite(
    (input: GuestInput) => sendWithKey(input, (key) => call('door', 'addGuest', { ...input, key })),
    { showsOwnError: true },
  );
}
