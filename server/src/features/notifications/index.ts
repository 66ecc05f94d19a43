import { onWrite, type Feature } from '../../core/feature';
import { forgetDevice, registerDevice } from './devices';
import { pushNotification } from './pushNotification';
import { dropOldNotifications, markAllRead } from './upkeep';

export const notifications: Feature<'notifications'> = {
  handlers: { registerDevice, forgetDevice, markAllRead },
  signedOut: ['forgetDevice'],
  jobs: { dropOldNotifications },
  triggers: { pushNotification: onWrite('notifications', pushNotification) },
};
