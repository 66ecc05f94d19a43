import { LocalMailbox } from './mail/LocalMailbox';
import { LocalMediaVault } from './media/LocalMediaVault';
import { LocalPayments } from './money/LocalPayments';
import { LocalPayouts } from './money/LocalPayouts';
import { LocalPush } from './push/LocalPush';

/** Each keeps all that it knows in `state`, as JSON, and has only async methods. */
export interface StandIns {
  payments: LocalPayments;
  payouts: LocalPayouts;
  mailer: LocalMailbox;
  push: LocalPush;
  media: LocalMediaVault;
}

export function createStandIns(pagesUrl: string, mediaFolder: string): StandIns {
  return {
    payments: new LocalPayments(pagesUrl),
    payouts: new LocalPayouts(pagesUrl),
    mailer: new LocalMailbox(),
    push: new LocalPush(),
    media: new LocalMediaVault(mediaFolder),
  };
}
