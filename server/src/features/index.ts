import type { FeatureName } from '@footlight/domain';
import type { Feature } from '../core/feature';
import { account } from './account';
import { acts } from './acts';
import { admin } from './admin';
import { bookings } from './bookings';
import { chat } from './chat';
import { discover } from './discover';
import { door } from './door';
import { events } from './events';
import { notifications } from './notifications';
import { payments } from './payments';
import { places } from './places';
import { reviews } from './reviews';
import { sales } from './sales';
import { support } from './support';
import { tickets } from './tickets';
import { verification } from './verification';

export const features: { [F in FeatureName]: Feature<F> } = {
  account,
  acts,
  admin,
  bookings,
  chat,
  discover,
  door,
  events,
  notifications,
  payments,
  places,
  reviews,
  sales,
  support,
  tickets,
  verification,
};
