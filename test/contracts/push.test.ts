import { randomUUID } from 'node:crypto';
import { LocalPush } from '../../dev/standIns/push/LocalPush';
import { describePushSender } from './pushSender';

const sender = new LocalPush();

describePushSender('The stand-in', {
  sender,
  registerDevice: async () => randomUUID(),
  listPushesTo: (token) => sender.collect(token),
});
