import { packDates } from '@footlight/domain';
import { writeFileSync } from 'node:fs';
import { sampleCalls } from '../../dev/sample/calls';
import { buildSample } from '../../dev/sample/sample';
import { startEmulators } from '../../dev/stack/emulators';
import { runUntilStopped } from '../../dev/stack/lifetime';
import { createEmptyWorld } from '../../dev/world/world';
import { fromRoot } from '../../scripts/root';
import { toRecord } from '../../server/src/core/context';
import { testStack } from '../support/testStack';

// The phone tests show what the real handlers stored and answered, so no fixture can go stale.
runUntilStopped(async (lifetime) => {
  await lifetime.own(startEmulators({ addresses: testStack })).ready;
  const world = createEmptyWorld(testStack);
  const sample = await buildSample(world);

  const records = {};
  for (const name of [
    ...(await world.db.listCollections()).map(({ id }) => id),
    'messages',
    'salesDays',
  ]) {
    for (const doc of (await world.db.collectionGroup(name).get()).docs)
      records[doc.ref.path] = toRecord(doc.id, doc.data());
  }
  const answers = {};
  for (const { name, allowed, prepare, send } of sampleCalls(world, sample)) {
    answers[name] = await send(world, sample.ids[allowed[0]] ?? null, await prepare());
  }
  writeFileSync(
    fromRoot('.local/sample.json'),
    JSON.stringify(packDates({ sample, records, answers })),
  );
  await lifetime.end(0);
});
