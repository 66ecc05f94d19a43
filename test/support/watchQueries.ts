import { Query, Transaction } from 'firebase-admin/firestore';
import { afterAll, expect } from 'vitest';
import { productWork } from '../../dev/world/world';
import { faultsOfQuery } from './queryFaults';

// Every server test also checks each query that an action or the sweep makes on the way.
const faults = new Set();

function check(query) {
  if (!(query instanceof Query) || !productWork.getStore()) return;
  for (const fault of faultsOfQuery(query.toProto().structuredQuery))
    faults.add(`${productWork.getStore()}: ${fault}`);
}

for (const { prototype } of [Query, Transaction]) {
  const { get } = prototype;
  prototype.get = function (...args) {
    check(args[0] ?? this);
    return get.apply(this, args);
  };
  afterAll(() => void (prototype.get = get));
}

afterAll(() => expect([...faults]).toEqual([]));
