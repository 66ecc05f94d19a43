import { expect, test } from 'vitest';
import { faultsAgainst } from './queryFaults';

const where = { fieldFilter: { op: 'EQUAL', field: { fieldPath: 'state' } } };
const orderBy = [{ field: { fieldPath: 'dueAt' }, direction: 'DESCENDING' }];
const query = { from: [{ collectionId: 'orders' }], limit: 1 };
const index = (order) => ({
  collectionGroup: 'orders',
  fields: [
    { fieldPath: 'state', order: 'ASCENDING' },
    { fieldPath: 'dueAt', order },
  ],
});

test('a filter or an order alone needs no index, but a limit', () => {
  expect(faultsAgainst([], { ...query, where })).toEqual([]);
  expect(faultsAgainst([], { ...query, orderBy, limit: undefined })).toEqual([
    'No limit on orders: dueAt DESCENDING',
  ]);
});

test('both together need an index in the same direction', () => {
  expect(faultsAgainst([index('DESCENDING')], { ...query, where, orderBy })).toEqual([]);
  expect(faultsAgainst([index('ASCENDING')], { ...query, where, orderBy })).toEqual([
    'No index for orders: state ASCENDING, dueAt DESCENDING',
  ]);
});
