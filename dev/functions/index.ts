import './noMetadataProbe';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import type { ScheduleFunction } from 'firebase-functions/scheduler';
import { createFunctions } from '../../server/src/createFunctions';
import { addressesFrom, firstPortSetting } from '../addresses';
import { retryClosedTransactions } from '../stack/retryClosedTransactions';
import { remoteStandIns } from '../standIns/remote';
import { devSettings } from './settings';

const app = initializeApp();
retryClosedTransactions(getFirestore(app));

const functions = createFunctions({
  app,
  settings: devSettings(addressesFrom(firstPortSetting(), process.env.FOOTLIGHT_HOST)),
  ports: remoteStandIns(addressesFrom(firstPortSetting())),
});

// The emulator fires no schedule, so dev/stack/backend.ts requests this on a timer.
const runSweep = onRequest({ timeoutSeconds: 540 }, async (_request, response) => {
  await (functions.sweep as ScheduleFunction).run({ scheduleTime: new Date().toISOString() });
  response.sendStatus(204);
});

module.exports = { ...functions, runSweep };
