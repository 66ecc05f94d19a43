import { Refusal } from '@footlight/domain';

/** `done`, a refusal's reason, or the crash. */
export function outcomeOf(call) {
  return call.then(
    () => 'done',
    (error) => (error instanceof Refusal ? error.reason : `crash: ${error.message.slice(0, 200)}`),
  );
}
