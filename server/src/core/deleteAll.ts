import type { Query } from 'firebase-admin/firestore';

const PAGE = 200;

export async function deleteAll<Stored>(query: Query<Stored>): Promise<void> {
  const { docs } = await query.limit(PAGE).get();
  if (docs.length === 0) return;
  await docs.reduce((batch, { ref }) => batch.delete(ref), query.firestore.batch()).commit();
  if (docs.length === PAGE) await deleteAll(query);
}
