import { packDates, unpackDates } from '@footlight/domain';
import { readFileSync } from 'node:fs';

export const { sample, records, answers } = unpackDates(
  JSON.parse(readFileSync('.local/sample.json', 'utf8')),
);
export const device = { uid: null, isAuthPending: false, hasCameraPermission: true, calls: [] };

const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '!=': (actual, expected) => actual !== expected,
  '<': (actual, expected) => actual < expected,
  '<=': (actual, expected) => actual <= expected,
  '>': (actual, expected) => actual > expected,
  '>=': (actual, expected) => actual >= expected,
  in: (actual, expected) => expected.includes(actual),
  'array-contains': (actual, expected) => actual.includes(expected),
};

const getField = (record, field) => field.split('.').reduce((value, name) => value?.[name], record);
const compareValues = (a, b) => Number(a > b) - Number(a < b);

/** A constraint maps a list of records to the list that satisfies it. */
function createSnapshot({ path, constraints = [] }) {
  const collection = Object.entries(records)
    .filter(([recordPath, record]) => recordPath === `${path}/${record.id}`)
    .map(([, record]) => record);
  const docs = constraints
    .reduce((matches, applyConstraint) => applyConstraint(matches), collection)
    .map((record) => ({ data: () => record }));
  return { docs, data: () => records[path], metadata: { fromCache: false } };
}

function emitAsync(listener, value) {
  const timer = setTimeout(() => listener(value));
  return () => clearTimeout(timer);
}

export const firestore = {
  getFirestore: () => ({}),
  collection: (_db, path) => ({ withConverter: () => ({ path }) }),
  doc: ({ path }, id) => ({ path: `${path}/${id}` }),
  query: ({ path, constraints = [] }, ...more) => ({
    path,
    constraints: [...constraints, ...more],
  }),
  where: (field, operator, expected) => (matches) =>
    matches.filter((record) => OPERATORS[operator](getField(record, field), expected)),
  orderBy: (field, direction) => (matches) =>
    matches.sort(
      (a, b) =>
        compareValues(getField(a, field), getField(b, field)) * (direction === 'desc' ? -1 : 1),
    ),
  // The sample fits on one page.
  limit: () => (matches) => matches,
  startAfter: () => () => [],
  documentId: () => '__name__',
  getDocsFromServer: async (target) => createSnapshot(target),
  onSnapshot: (target, _options, listener) => emitAsync(listener, createSnapshot(target)),
  enableNetwork: async () => undefined,
  disableNetwork: async () => undefined,
};

const authListeners = new Set();
const getCurrentUser = () => device.uid && { uid: device.uid, emailVerified: true };

export function setCurrentUser(uid) {
  Object.assign(device, { uid, isAuthPending: false });
  for (const listener of authListeners) listener(getCurrentUser());
}

export async function authStateReady() {
  if (device.isAuthPending) await new Promise((resolve) => authListeners.add(resolve));
}

export const auth = {
  initializeAuth: () => ({ authStateReady }),
  getReactNativePersistence: (storage) => storage,
  onAuthStateChanged(_auth, listener) {
    const cancelEmit = device.isAuthPending ? null : emitAsync(listener, getCurrentUser());
    authListeners.add(listener);
    return () => {
      cancelEmit?.();
      authListeners.delete(listener);
    };
  },
  OAuthProvider: class {
    credential = (tokens) => tokens;
  },
  signInWithCredential: jest.fn(async () => setCurrentUser(sample.ids.customer)),
};

export const functions = {
  getFunctions: () => ({}),
  httpsCallable: (_functions, name) => async (payload) => {
    const key = payload.action
      ? `${name}.${payload.action}`
      : Object.keys(answers).find((each) => each.endsWith(`.${name}`));
    device.calls.push({ name, payload });
    return { data: packDates(answers[key]) };
  },
};
