import {
  commonRefusal,
  STANDALONE_ACTIONS,
  unpackDates,
  type ActionInput,
  type ActionName,
  type ActionOutput,
  type FeatureName,
  type Refusal,
} from '@footlight/domain';
import {
  onlineManager,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { httpsCallable } from 'firebase/functions';
import { useCallback } from 'react';
import { useRuntime } from '../../provider/runtime';
import { toRefusal } from './refusals';

export type CallAction = <F extends FeatureName, A extends ActionName<F>>(
  feature: F,
  action: A,
  input: ActionInput<F, A>,
) => Promise<ActionOutput<F, A>>;
export type Write<Input = void, Output = void> = UseMutationResult<Output, Refusal, Input>;
export type Read<Data> = UseQueryResult<Data, Refusal>;

export interface WriteOptions {
  /** Set it where the screen shows the error itself. Otherwise a toast does. */
  showsOwnError?: boolean;
}

const TIMEOUT_MS = 30_000;

export function useCall(): CallAction {
  const { functions } = useRuntime().firebase;
  return useCallback<CallAction>(
    async (feature, action, input) => {
      const [name, payload] = STANDALONE_ACTIONS.includes(action)
        ? [action, input]
        : [feature, { action, input }];
      try {
        // Through JSON first, since the SDK would send an undefined field as null.
        const { data } = await httpsCallable(functions, name, { timeout: TIMEOUT_MS })(
          JSON.parse(JSON.stringify(payload)),
        );
        return unpackDates(data) as never;
      } catch (error) {
        throw toRefusal(error);
      }
    },
    [functions],
  );
}

/** Any change. Offline it is refused, where Firestore would hold it and send it later. */
export function useWrite<Input = void, Output = void>(
  write: (input: Input) => Promise<Output>,
  { showsOwnError }: WriteOptions = {},
): Write<Input, Output> {
  return useMutation<Output, Refusal, Input>({
    networkMode: 'always',
    meta: { showsOwnError },
    async mutationFn(input) {
      try {
        if (!onlineManager.isOnline()) throw commonRefusal('offline');
        return await write(input);
      } catch (error) {
        throw toRefusal(error);
      }
    },
  });
}

/** An action that changes something. The feature's `useAnswer` queries are then asked again. */
export function useAction<F extends FeatureName, A extends ActionName<F>>(
  feature: F,
  action: A,
  options?: WriteOptions,
): Write<ActionInput<F, A>, ActionOutput<F, A>> {
  const call = useCall();
  const queries = useQueryClient();
  return useWrite(
    (input: ActionInput<F, A>) =>
      call(feature, action, input).finally(
        () => void queries.invalidateQueries({ queryKey: ['answer', feature] }),
      ),
    options,
  );
}

/** An action that only answers a question. */
export function useAnswer<F extends FeatureName, A extends ActionName<F>>(
  feature: F,
  action: A,
  input: ActionInput<F, A>,
  options?: Omit<UseQueryOptions<ActionOutput<F, A>, Refusal>, 'queryKey' | 'queryFn'>,
): Read<ActionOutput<F, A>> {
  const call = useCall();
  return useQuery({
    queryKey: ['answer', feature, action, input],
    queryFn: () => call(feature, action, input),
    ...options,
  });
}
