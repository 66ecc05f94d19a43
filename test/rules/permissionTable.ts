import { serverTimestamp } from 'firebase/firestore';
import { PEOPLE } from '../../dev/sample/sample';

const CUSTOMER = ['customer'];
const ENTERTAINER = ['entertainer'];
const PROMOTER = ['promoter'];
const ADMIN = ['admin'];
const PARTIES = ['customer', 'entertainer'];

/**
 * Who may do what with the sample's record in each collection. Whatever is not listed is denied.
 * - `get`: reads it. `list`: queries without a filter.
 * - `listBy`: also queries with a filter on the record's value, or in an array on the customer's id.
 * - `owner`: changes the fields in `update`, given with a valid value, and may `createAndDelete`.
 */
export const PERMISSIONS = {
  users: {
    get: CUSTOMER,
    owner: 'customer',
    update: {
      displayName: 'Sam',
      phone: '+12125550142',
      language: 'de',
      mutedTopics: ['money'],
      savedActIds: ['first', 'second'],
    },
  },
  signInCodes: {},
  accountClosures: {},
  verificationSubmissions: {
    get: ['applicant', 'admin'],
    list: ADMIN,
    listBy: { userId: ['applicant'] },
  },
  entertainerProfiles: {
    get: PEOPLE,
    list: ADMIN,
    listBy: { listed: PEOPLE },
    owner: 'entertainer',
    update: {
      stageName: 'Nova',
      categories: ['mc'],
      bio: '',
      travelRadiusKm: 10,
      gapMinutes: 30,
      editedAt: serverTimestamp(),
    },
  },
  media: {
    get: PEOPLE,
    list: ADMIN,
    listBy: { ownerId: PEOPLE },
    owner: 'entertainer',
    update: { order: 3 },
  },
  services: {
    get: PEOPLE,
    list: ADMIN,
    listBy: { entertainerId: PEOPLE },
    owner: 'entertainer',
    createAndDelete: true,
    update: {
      title: 'Wedding',
      description: 'With lights.',
      rateType: 'flat',
      rateCents: 90000,
      minHours: 2,
      active: false,
    },
  },
  availabilityRules: {
    get: PEOPLE,
    list: ADMIN,
    listBy: { entertainerId: PEOPLE },
    owner: 'entertainer',
    createAndDelete: true,
    update: { weekday: 5, startMin: 1320, endMin: 1680 },
  },
  blockedDates: {
    get: ENTERTAINER,
    listBy: { entertainerId: ENTERTAINER },
    owner: 'entertainer',
    createAndDelete: true,
    update: { reason: 'Tour' },
  },
  schedules: { get: ['entertainer', ...PEOPLE] },
  searchShelves: {},
  searchPlacements: {},
  bookings: {
    get: [...PARTIES, 'admin'],
    list: ADMIN,
    listBy: { partyIds: CUSTOMER, customerId: CUSTOMER, entertainerId: ENTERTAINER },
  },
  reviews: { get: PEOPLE, list: ADMIN, listBy: { authorId: CUSTOMER, entertainerId: PEOPLE } },
  payments: { get: ['customer', 'admin'], list: ADMIN, listBy: { payerId: CUSTOMER } },
  refunds: { get: ['customer', 'admin'], list: ADMIN, listBy: { payerId: CUSTOMER } },
  payouts: { get: ['entertainer', 'admin'], list: ADMIN, listBy: { payeeId: ENTERTAINER } },
  payoutAccounts: { get: ['entertainer', 'admin'] },
  events: { get: ['promoter', 'admin'], list: ADMIN, listBy: { promoterId: PROMOTER } },
  ticketTiers: { get: ['promoter', 'admin'], list: ADMIN, listBy: { eventId: PROMOTER } },
  lineupInvitations: {
    get: ['entertainer', 'promoter'],
    listBy: { entertainerId: ENTERTAINER, promoterId: PROMOTER },
  },
  orders: { get: ['customer', 'admin'], list: ADMIN, listBy: { buyerId: CUSTOMER } },
  latestOrders: {},
  tickets: { get: CUSTOMER, listBy: { holderId: CUSTOMER } },
  eventSales: { get: ['promoter', 'admin'], list: ADMIN, listBy: { promoterId: PROMOTER } },
  'eventSales/*/salesDays': { get: ['promoter', 'admin'] },
  salesRows: { get: ['promoter', 'admin'], list: ADMIN, listBy: { promoterId: PROMOTER } },
  attendance: { get: ['doorStaff', 'promoter', 'admin'] },
  admissions: {},
  doorShifts: {
    get: ['doorStaff', 'promoter', 'admin'],
    list: ADMIN,
    listBy: { promoterId: PROMOTER, userId: ['doorStaff'] },
  },
  doorInvites: { get: PROMOTER, listBy: { promoterId: PROMOTER } },
  conversations: { get: PARTIES, listBy: { listedFor: CUSTOMER, unreadBy: CUSTOMER } },
  'conversations/*/messages': { get: PARTIES, list: PARTIES },
  notifications: {
    get: CUSTOMER,
    listBy: { userId: CUSTOMER },
    owner: 'customer',
    update: { readAt: serverTimestamp() },
  },
  pushDevices: {},
  reports: { get: ADMIN, list: ADMIN },
  auditLog: { get: ADMIN, list: ADMIN },
  quotaCounters: {},
  mediaScans: {},
};
