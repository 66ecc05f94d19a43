import './noMetadataProbe';
import { initializeApp } from 'firebase-admin/app';
import { createFunctions } from '../../server/src/createFunctions';
import { addressesFrom, firstPortSetting } from '../addresses';
import { remoteStandIns } from '../standIns/remote';
import { devSettings } from './settings';

module.exports = createFunctions({
  app: initializeApp(),
  settings: devSettings(addressesFrom(firstPortSetting(), process.env.FOOTLIGHT_HOST)),
  ports: remoteStandIns(addressesFrom(firstPortSetting())),
});
