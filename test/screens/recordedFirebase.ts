import { packDates, unpackDates } from '@footlight/domain';
import { readFileSync } from 'node:fs';

export const { sample, records, answers } = unpackDates(
  JSON.parse(readFileSync('.local/sample.json', 'utf8')),
);
export const device = { uid: null, url: null, calls: [] };

const OPERATORS = {
  '==': (held, wanted) => held === wanted,
  '!=': (held, wanted) => held !== wanted,
  '<': (held, wanted) => held < wanted,
  '<=': (held, wanted) => held <= wanted,
  '>': (held, wanted) => held > wanted,
  '>=': (held, wanted) => held >= wanted,
  in: (held, wanted) => wanted.includes(held),
  'array-contains': (held, wanted) => held.includes(wanted),
};

function snapshotOf({ path, filters = [] }) {
  const docs = Object.entries(records)
    .filter(
      ([at, record]) => at === `${path}/${record.id}` && filters.every((keeps) => keeps(record)),
    )
    .map(([, record]) => ({ data: () => record }));
  return { docs, data: () => records[path], metadata: { fromCache: false } };
}

function tell(listener, news) {
  const timer = setTimeout(() => listener(news));
  return () => clearTimeout(timer);
}

export const firestore = {
  collection: (_db, path) => ({ withConverter: () => ({ path }) }),
  doc: ({ path }, id) => ({ path: `${path}/${id}` }),
  query: ({ path, filters = [] }, ...more) => ({ path, filters: [...filters, ...more] }),
  where: (field, operator, wanted) => (record) =>
    OPERATORS[operator](
      field.split('.').reduce((value, name) => value?.[name], record),
      wanted,
    ),
  orderBy: () => () => true,
  limit: () => () => true,
  startAfter: () => () => false,
  documentId: () => 'id',
  getDocsFromServer: async (target) => snapshotOf(target),
  onSnapshot: (target, _options, listener) => tell(listener, snapshotOf(target)),
  enableNetwork: async () => undefined,
  disableNetwork: async () => undefined,
};

export const auth = {
  getReactNativePersistence: (storage) => storage,
  onAuthStateChanged: (_auth, listener) =>
    tell(listener, device.uid && { uid: device.uid, emailVerified: true }),
};

export const functions = {
  httpsCallable: (_functions, name) => async (payload) => {
    const key = payload.action
      ? `${name}.${payload.action}`
      : Object.keys(answers).find((each) => each.endsWith(`.${name}`));
    device.calls.push({ name, payload });
    return { data: packDates(answers[key]) };
  },
};
