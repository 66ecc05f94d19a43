import { onWrite, type Feature } from '../../core/feature';
import { deleteOldNotifications } from './deleteOldNotifications';
import { forgetDevice, registerDevice } from './devices';
import { markAllRead } from './markAllRead';
import { pushNotification } from './pushNotification';

export const notifications: Feature<'notifications'> = {
  handlers: { registerDevice, forgetDevice, markAllRead },
  signedOut: ['forgetDevice'],
  jobs: { deleteOldNotifications },
  triggers: { pushNotification: onWrite('notifications', pushNotification) },
};
