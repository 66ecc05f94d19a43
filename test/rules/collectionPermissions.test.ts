import {
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  collection,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { buildSample, PEOPLE } from '../../dev/sample/sample';
import { newRulesWorld } from '../support/rules';

const PARTIES = ['customer', 'entertainer'];
const PROMOTER = ['promoter', 'admin'];

// `read`: who gets the sample's record. `list`: who may query with no filter.
// `edit`: the fields that the first reader may change. Nobody else writes anything.
const TABLE = {
  users: {
    read: ['customer'],
    edit: ['displayName', 'phone', 'language', 'mutedTopics', 'savedActIds'],
  },
  signInCodes: {},
  accountClosures: {},
  verificationSubmissions: { read: ['applicant', 'admin'], list: ['admin'] },
  entertainerProfiles: {
    read: ['entertainer', ...PEOPLE],
    list: ['admin'],
    edit: ['stageName', 'categories', 'bio', 'travelRadiusKm', 'gapMinutes', 'editedAt'],
  },
  // Their owner writes these four only together with a stamp on the profile: see acts.test.ts.
  media: { read: PEOPLE, list: ['admin'] },
  services: { read: PEOPLE, list: ['admin'] },
  availabilityRules: { read: PEOPLE, list: ['admin'] },
  blockedDates: { read: ['entertainer'] },
  schedules: { read: ['entertainer', ...PEOPLE] },
  searchShelves: {},
  searchPlacements: {},
  bookings: { read: [...PARTIES, 'admin'], list: ['admin'] },
  reviews: { read: PEOPLE, list: ['admin'] },
  payments: { read: ['customer', 'admin'], list: ['admin'] },
  refunds: { read: ['customer', 'admin'], list: ['admin'] },
  payouts: { read: ['entertainer', 'admin'], list: ['admin'] },
  payoutAccounts: { read: ['entertainer', 'admin'] },
  events: { read: PROMOTER, list: ['admin'] },
  ticketTiers: { read: PROMOTER, list: ['admin'] },
  lineupInvitations: { read: ['entertainer', 'promoter'] },
  orders: { read: ['customer', 'admin'], list: ['admin'] },
  latestOrders: {},
  tickets: { read: ['customer'] },
  eventSales: { read: PROMOTER, list: ['admin'] },
  'eventSales/*/salesDays': { read: PROMOTER },
  salesRows: { read: PROMOTER, list: ['admin'] },
  attendance: { read: ['doorStaff', ...PROMOTER] },
  admissions: {},
  doorShifts: { read: ['doorStaff', ...PROMOTER], list: ['admin'] },
  doorInvites: { read: ['promoter'] },
  conversations: { read: PARTIES },
  'conversations/*/messages': { read: PARTIES, list: PARTIES },
  sendingAllowances: {},
  notifications: { read: ['customer'], edit: ['readAt'] },
  pushDevices: {},
  reports: { read: ['admin'], list: ['admin'] },
  auditLog: { read: ['admin'], list: ['admin'] },
};

const { world, as } = await newRulesWorld();
const sample = await buildSample(world);
await world.call(null, 'account', 'issueEmailCode', { email: 'someone@footlight.test' });
await world.db.doc(`accountClosures/${sample.ids.stranger}`).set({ createdAt: world.now() });
const devices = ['signedOut', ...PEOPLE].map((who) => ({ who, db: as(sample.ids[who] ?? null) }));

// The most private record, where a collection has several kinds.
const CHOSEN = {
  users: ({ id }) => id === sample.ids.customer,
  events: ({ id }) => id === sample.draft.id,
  ticketTiers: (record) => record.get('eventId') === sample.draft.id,
  conversations: ({ id }) => id === sample.conversationId,
  messages: (record) => record.get('conversationId') === sample.conversationId,
  notifications: (record) => record.get('userId') === sample.ids.customer,
};

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function whoMay(request) {
  const answers = await Promise.all(devices.map(({ db }) => isAllowed(request(db))));
  return new Set(devices.filter((_, index) => answers[index]).map(({ who }) => who));
}

function anotherValue(value) {
  if (Array.isArray(value)) return ['member', 'admin'];
  return { number: () => value + 1, boolean: () => !value }[typeof value]?.() ?? 'changed';
}

test('the table has every collection', () => {
  const sources = readdirSync('domain/src', { recursive: true }).filter((file) =>
    file.endsWith('records.ts'),
  );
  const declared = sources
    .map(
      (file) =>
        /interface \w+Collections \{([^}]*)/.exec(
          readFileSync(`domain/src/${file}`, 'utf8'),
        )?.[1] ?? '',
    )
    .flatMap((body) => [...body.matchAll(/^ {2}'?([\w/*]+)'?:/gm)].map(([, name]) => name));
  expect(Object.keys(TABLE).sort()).toEqual(declared.sort());
});

test.each(Object.entries(TABLE))('%s', async (name, { read = [], list = [], edit = [] }) => {
  const group = name.split('/').pop();
  const record = (await world.db.collectionGroup(group).get()).docs.find(CHOSEN[group] ?? Boolean);
  const { path, parent } = record.ref;
  expect.soft(await whoMay((db) => getDoc(doc(db, path))), 'get').toEqual(new Set(read));
  expect
    .soft(await whoMay((db) => getDocs(collection(db, parent.path))), 'list')
    .toEqual(new Set(list));
  expect
    .soft(
      await whoMay((db) =>
        setDoc(doc(db, `${path}1`), { ...JSON.parse(JSON.stringify(record.data())) }),
      ),
      'create',
    )
    .toEqual(new Set());
  expect.soft(await whoMay((db) => deleteDoc(doc(db, path))), 'delete').toEqual(new Set());

  const stamp = edit.includes('editedAt') && { editedAt: serverTimestamp() };
  const change = (db, field) =>
    updateDoc(doc(db, path), {
      ...stamp,
      [field]: field === 'readAt' ? serverTimestamp() : anotherValue(record.get(field)),
    });
  const fields = Object.keys(record.data());
  const owner = devices.find(({ who }) => who === (read[0] ?? 'admin')).db;
  for (const field of [...fields, 'extra'].filter((each) => !edit.includes(each))) {
    expect.soft(await isAllowed(change(owner, field)), field).toBe(false);
  }
  expect(await whoMay((db) => change(db, edit[0] ?? fields[0])), 'update').toEqual(
    new Set(edit.length > 0 ? [read[0]] : []),
  );
});
