import { bookingsNotices } from '../bookings/notices';
import { chatNotices } from '../chat/notices';
import { doorNotices } from '../door/notices';
import { eventsNotices } from '../events/notices';
import { paymentsNotices } from '../payments/notices';
import { reviewsNotices } from '../reviews/notices';
import { salesNotices } from '../sales/notices';
import { supportNotices } from '../support/notices';
import { ticketsNotices } from '../tickets/notices';
import { verificationNotices } from '../verification/notices';

export const notices = {
  ...bookingsNotices,
  ...chatNotices,
  ...doorNotices,
  ...eventsNotices,
  ...paymentsNotices,
  ...reviewsNotices,
  ...salesNotices,
  ...supportNotices,
  ...ticketsNotices,
  ...verificationNotices,
};

export type NoticeKind = keyof typeof notices;
