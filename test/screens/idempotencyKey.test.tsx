import { renderHook } from '@testing-library/react-native';
import { useIdempotencyKey } from '../../client/src/services/core/useIdempotencyKey';

/** Sends one call for each quantity, lets each time out, and returns their keys. */
async function collectKeys(quantities, options) {
  const { result } = renderHook(() => useIdempotencyKey(options));
  const send = jest.fn().mockRejectedValue(new Error('Timeout'));
  for (const qty of quantities) await expect(result.current({ qty }, send)).rejects.toThrow();
  return send.mock.calls.map(([key]) => key);
}

test('a retry has the key of the call that timed out', async () => {
  const [firstKey, otherKey, retryKey] = await collectKeys([2, 3, 2]);
  expect(retryKey).toBe(firstKey);
  expect(otherKey).not.toBe(firstKey);
});

test('with keepsOnlyLatest, a call with another input discards the earlier key', async () => {
  const [firstKey, , retryKey] = await collectKeys([2, 3, 2], { keepsOnlyLatest: true });
  expect(retryKey).not.toBe(firstKey);
});
