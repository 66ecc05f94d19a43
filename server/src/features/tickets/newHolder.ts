import { nameKeysOf, REFERENCE_LENGTH, referenceFrom, type Ticket } from '@footlight/domain';
import { randomBytes } from 'node:crypto';

export function newSecret(): string {
  return randomBytes(16).toString('hex');
}

/** Everything on a ticket that belongs to one holder, and that the next must not inherit. */
export function newHolder(
  holderId: string,
  holderName: string,
): Pick<Ticket, 'holderId' | 'holderName' | 'nameKeys' | 'code' | 'reference' | 'claimToken'> {
  return {
    holderId,
    holderName,
    nameKeys: nameKeysOf(holderName),
    code: newSecret(),
    reference: referenceFrom(randomBytes(REFERENCE_LENGTH)),
    claimToken: null,
  };
}
