import account from './account.json';
import acts from './acts.json';
import admin from './admin.json';
import bookings from './bookings.json';
import calendar from './calendar.json';
import chat from './chat.json';
import common from './common.json';
import discover from './discover.json';
import door from './door.json';
import events from './events.json';
import notifications from './notifications.json';
import payments from './payments.json';
import places from './places.json';
import reviews from './reviews.json';
import sales from './sales.json';
import support from './support.json';
import tickets from './tickets.json';
import verification from './verification.json';

export const de = {
  account,
  acts,
  admin,
  bookings,
  calendar,
  chat,
  common,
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
