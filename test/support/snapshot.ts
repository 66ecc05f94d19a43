import { newWorld } from './world';

const SUBCOLLECTIONS = ['messages', 'salesDays'];
const RANDOM_ID = /^(notifications|auditLog)\/[A-Za-z0-9]{20}$/;

async function readAllDocuments({ db }) {
  const queries = [
    ...(await db.listCollections()),
    ...SUBCOLLECTIONS.map((name) => db.collectionGroup(name)),
  ];
  return (await Promise.all(queries.map((query) => query.get()))).flatMap(({ docs }) => docs);
}

/** A new project with the same documents, clock and stand-in state. Sign-ins are not copied. */
export async function cloneWorld(world) {
  const clone = newWorld().at(world.now());
  const batch = clone.db.batch();
  for (const document of await readAllDocuments(world)) {
    batch.set(clone.db.doc(document.ref.path), document.data());
  }
  await batch.commit();
  for (const [name, { state }] of Object.entries(world.standIns)) {
    Object.assign(clone.standIns[name].state, structuredClone(state));
  }
  return clone;
}

const sortKeys = (_key, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

/** Every document and stand-in as sorted lines. Random ids are left out, so two worlds can be compared. */
export async function takeSnapshot(world) {
  const documents = (await readAllDocuments(world)).map((document) => [
    document.ref.path.replace(RANDOM_ID, '$1/*'),
    document.data(),
  ]);
  const standIns = Object.entries(world.standIns).map(([name, { state }]) => [name, state]);
  return [...documents, ...standIns]
    .map(([name, data]) => `${name} ${JSON.stringify(data, sortKeys)}`)
    .sort();
}
