import { onWrite, type Feature } from '../../core/feature';
import { answerInvitation } from './answerInvitation';
import { cancelEvent } from './cancelEvent';
import { duplicateEvent } from './duplicateEvent';
import { endEvents } from './endEvents';
import { inviteAct } from './inviteAct';
import { followAct, followBooking } from './lineup';
import { closeOffers, followTier } from './offer';
import { previewCancellation } from './previewCancellation';
import { publishEvent } from './publishEvent';
import { removeEvent } from './removeEvent';
import { removeTier } from './removeTier';
import { saveEvent } from './saveEvent';
import { saveTier } from './saveTier';
import { withdrawInvitation } from './withdrawInvitation';

export const events: Feature<'events'> = {
  handlers: {
    save: saveEvent,
    saveTier,
    removeTier,
    publish: publishEvent,
    duplicate: duplicateEvent,
    previewCancellation,
    cancel: cancelEvent,
    remove: removeEvent,
    invite: inviteAct,
    withdrawInvitation,
    answerInvitation,
  },
  jobs: { endEvents, closeOffers },
  triggers: {
    lineupFollowsBooking: onWrite('bookings', followBooking),
    lineupFollowsAct: onWrite('entertainerProfiles', followAct),
    offerFollowsTier: onWrite('ticketTiers', followTier),
  },
};
