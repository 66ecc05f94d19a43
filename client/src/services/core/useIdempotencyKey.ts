import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

type SendWithKey = <Result>(
  input: object,
  send: (key: string) => Promise<Result>,
) => Promise<Result>;

interface Options {
  /** True where a call with another input replaces the earlier call's result on the server. */
  keepsOnlyLatest?: boolean;
}

/** Gives equal inputs the same key until one call succeeds, since a call that timed out may have committed. */
export function useIdempotencyKey({ keepsOnlyLatest = false }: Options = {}): SendWithKey {
  const keysByInput = useRef(new Map<string, string>());
  return async (input, send) => {
    const inputHash = hashKey([input]);
    const key = keysByInput.current.get(inputHash) ?? randomUUID();
    if (keepsOnlyLatest) keysByInput.current.clear();
    keysByInput.current.set(inputHash, key);
    const result = await send(key);
    keysByInput.current.delete(inputHash);
    return result;
  };
}
