import { startBackend } from '../../dev/stack/backend';
import { serveExportedApp } from '../../dev/stack/exportedApp';
import { runUntilStopped } from '../../dev/stack/lifetime';
import { testStack } from './testStack';

runUntilStopped(async (lifetime) => {
  await startBackend(lifetime, testStack, process.env.FOOTLIGHT_TEST_DATA);
  serveExportedApp(testStack);
});
