import { dayIn, shiftDay } from '@footlight/domain';
import {
  collection,
  collectionGroup,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  where,
  writeBatch,
} from 'firebase/firestore';
import { readdirSync, readFileSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { buildSample, PEOPLE } from '../../dev/sample/sample';
import { toRecord } from '../../server/src/core/context';
import { consumeQuota } from '../../server/src/core/quota';
import { deleteUnreferencedFiles } from '../../server/src/jobs/deleteUnreferencedFiles';
import { newRulesWorld } from '../support/rules';
import { PERMISSIONS } from './permissionTable';

const { world, as } = await newRulesWorld();
const sample = await buildSample(world);
const { ids } = sample;
const clients = new Map(
  ['signedOut', ...PEOPLE].map((person) => [person, as(ids[person] ?? null)]),
);

// The rules compare a blocked date with the real clock.
const [blockedDate, freeDate] = [100, 101].map((days) => shiftDay(dayIn(new Date(), 'UTC'), days));
const profile = await world.db.doc(`entertainerProfiles/${ids.entertainer}`).get();
await Promise.all([
  world.call(null, 'account', 'issueEmailCode', { email: 'someone@footlight.test' }),
  consumeQuota(world, { actionPath: 'chat.send', callerId: ids.customer, limit: 1 }),
  deleteUnreferencedFiles(world),
  world.db.doc(`accountClosures/${ids.stranger}`).set({ createdAt: world.now() }),
  world.db
    .doc(`blockedDates/${ids.entertainer}_${blockedDate}`)
    .set({ entertainerId: ids.entertainer, date: blockedDate, reason: null }),
  // A second act, whose writes can fail only because it doesn't own the record.
  world.db.doc(`entertainerProfiles/${ids.applicant}`).set({ ...profile.data(), listed: false }),
]);

// The most private record, where a collection has several kinds.
const RECORD_SELECTORS = {
  users: ({ id }) => id === ids.customer,
  entertainerProfiles: ({ id }) => id === ids.entertainer,
  blockedDates: (record) => record.get('date') === blockedDate,
  events: ({ id }) => id === sample.draft.id,
  ticketTiers: (record) => record.get('eventId') === sample.draft.id,
  conversations: ({ id }) => id === sample.conversationId,
  messages: (record) => record.get('conversationId') === sample.conversationId,
  notifications: (record) => record.get('userId') === ids.customer,
};

// A filter on any other field can't change what the rules decide.
const FIELDS_IN_RULES = readFileSync('server/firestore.rules', 'utf8').match(/(?<=\.)\w+/g);

const isAllowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

async function findReaders(read) {
  const results = await Promise.all([...clients.values()].map((db) => isAllowed(read(db))));
  return new Set([...clients.keys()].filter((_, index) => results[index]));
}

/** Writes as the app does, with an entertainer's profile stamped in the same batch. Restores `snapshot`. */
async function tryWrite(person, snapshot, addWrite) {
  const db = clients.get(person);
  const batch = writeBatch(db);
  if (person === 'entertainer' || person === 'applicant') {
    batch.update(doc(db, 'entertainerProfiles', ids[person]), { editedAt: serverTimestamp() });
  }
  const { ref, exists } = snapshot;
  const wasAllowed = await isAllowed(addWrite(batch, doc(db, ref.path)).commit());
  if (wasAllowed) await (exists ? ref.set(snapshot.data()) : ref.delete());
  return wasAllowed;
}

async function findWriters(snapshot, addWrite) {
  const writers = new Set();
  for (const person of clients.keys()) {
    if (await tryWrite(person, snapshot, addWrite)) writers.add(person);
  }
  return writers;
}

/** Of the same type, so that a refusal is for the field and not for the value. */
function getDifferentValue(value) {
  if (Array.isArray(value)) return [...value, 'admin'];
  if (value instanceof Date) return new Date(0);
  if (typeof value === 'number') return value + 1;
  return typeof value === 'boolean' ? !value : ids.doorStaff + '0';
}

function createOversizedValues(validValue) {
  const longText = 'x'.repeat(2001);
  const item = Array.isArray(validValue) ? validValue[0] : 'x';
  return {
    'long string': longText,
    'string padded with spaces': `x${' '.repeat(2000)}`,
    'long list': Array.from({ length: 201 }, () => item),
    'long item': [longText],
    'item of many joined items': [Array.from({ length: 1000 }, () => item).join()],
    'map item': [{ [item]: longText }],
    map: { [item]: longText },
  };
}

test('the table has every collection', () => {
  const declaredNames = readdirSync('domain/src', { recursive: true })
    .filter((file) => file.endsWith('records.ts'))
    .map((file) => readFileSync(`domain/src/${file}`, 'utf8'))
    .map((source) => /interface \w+Collections \{([^}]*)/.exec(source)?.[1] ?? '')
    .flatMap((body) => [...body.matchAll(/^ {2}'?([\w/*]+)'?:/gm)].map(([, name]) => name));
  expect(Object.keys(PERMISSIONS).sort()).toEqual(declaredNames.sort());
});

describe.each(Object.entries(PERMISSIONS))('%s', (name, permissions) => {
  const { get = [], list = [], listBy = {}, owner, update = {}, createAndDelete } = permissions;
  const collectionId = name.split('/').pop();
  let snapshot, ref, fields;

  beforeAll(async () => {
    const { docs } = await world.db.collectionGroup(collectionId).get();
    snapshot = docs.find(RECORD_SELECTORS[collectionId] ?? Boolean);
    const { id: _id, ...record } = toRecord(snapshot.id, snapshot.data());
    [ref, fields] = [snapshot.ref, record];
  });

  const tryUpdate = (field, value) =>
    tryWrite(owner ?? get[0] ?? 'admin', snapshot, (batch, target) =>
      batch.update(target, field, value),
    );

  test('get', async () => {
    expect(await findReaders((db) => getDoc(doc(db, ref.path)))).toEqual(new Set(get));
  });

  test('list without a filter', async () => {
    const readers = await findReaders((db) => getDocs(collection(db, ref.parent.path)));
    expect(readers).toEqual(new Set(list));
  });

  test("list filtered by one of the record's values", async () => {
    const filterFields = Object.keys(fields).filter((field) => FIELDS_IN_RULES.includes(field));
    expect(filterFields).toEqual(expect.arrayContaining(Object.keys(listBy)));
    for (const field of filterFields) {
      const value = fields[field];
      const filter = Array.isArray(value)
        ? where(field, 'array-contains', ids.customer)
        : where(field, '==', value);
      const readers = await findReaders((db) =>
        getDocs(query(collection(db, ref.parent.path), filter)),
      );
      expect.soft(readers, field).toEqual(new Set([...list, ...(listBy[field] ?? [])]));
    }
  });

  test('list as a collection group', async () => {
    expect(await findReaders((db) => getDocs(collectionGroup(db, collectionId)))).toEqual(
      new Set(),
    );
  });

  test('create', async () => {
    const [newId, newFields] =
      name === 'blockedDates'
        ? [`${ids.entertainer}_${freeDate}`, { ...fields, date: freeDate }]
        : [`${ids[owner ?? get[0] ?? 'admin']}_19`, fields];
    const writers = await findWriters(await ref.parent.doc(newId).get(), (batch, target) =>
      batch.set(target, newFields),
    );
    expect(writers).toEqual(new Set(createAndDelete ? [owner] : []));
  });

  test('delete', async () => {
    const writers = await findWriters(snapshot, (batch, target) => batch.delete(target));
    expect(writers).toEqual(new Set(createAndDelete ? [owner] : []));
  });

  test('update', async () => {
    const writers = await findWriters(snapshot, (batch, target) =>
      batch.update(target, owner ? update : fields),
    );
    expect(writers).toEqual(new Set(owner ? [owner] : []));
  });

  test('no server-only field can be changed or removed, and none added', async () => {
    for (const field of Object.keys(fields).filter((each) => !(each in update))) {
      expect.soft(await tryUpdate(field, getDifferentValue(fields[field])), field).toBe(false);
      if (owner) expect.soft(await tryUpdate(field, deleteField()), field).toBe(false);
    }
    expect(await tryUpdate('extra', 'x')).toBe(false);
  });

  test.each(Object.entries(update))('%s has a maximum size', async (field, validValue) => {
    for (const [description, value] of Object.entries(createOversizedValues(validValue))) {
      expect.soft(await tryUpdate(field, value), description).toBe(false);
    }
  });
});
