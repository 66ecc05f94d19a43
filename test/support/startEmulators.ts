import { startEmulators } from '../../dev/stack/emulators';
import { testStack } from './testStack';

export default async function setup() {
  const isRunning = await fetch(testStack.url('firestore')).then(
    ({ ok }) => ok,
    () => false,
  );
  if (isRunning) return undefined;
  const emulators = startEmulators({ addresses: testStack });
  await emulators.ready;
  return emulators.stop;
}
