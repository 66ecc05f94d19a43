import type { Feature } from '../../core/feature';
import { resumeAnnouncements } from './announceEventChange';
import { claimTicket, viewOffer } from './claimTicket';
import { offerTicket, withdrawOffer } from './offerTicket';
import { placeOrder } from './placeOrder';
import { expireHolds, releaseOrder } from './releaseHolds';
import { returnTickets } from './returnTickets';
import { resumeCancellations } from './unwindEvent';

export const tickets: Feature<'tickets'> = {
  handlers: {
    placeOrder,
    releaseOrder,
    returnTickets,
    offerTicket,
    withdrawOffer,
    viewOffer,
    claimTicket,
  },
  jobs: { expireHolds, resumeCancellations, resumeAnnouncements },
};
