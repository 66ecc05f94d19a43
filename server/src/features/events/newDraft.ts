import type { LiveEvent, User } from '@footlight/domain';
import type { Context } from '../../core/context';
import { fixedId } from '../../core/ids';

type Derived =
  | 'id'
  | 'promoterId'
  | 'promoterName'
  | 'lineupIds'
  | 'lineup'
  | 'status'
  | 'salesStopped'
  | 'changedAt'
  | 'hasStaleCopies'
  | 'currency'
  | 'publishedAt'
  | 'createdAt';

export function eventIdFor(promoterId: string, requestKey: string): string {
  return fixedId('event', promoterId, requestKey);
}

/** What every event starts with, whether typed in or copied. */
export function newDraft(context: Context, id: string, promoter: User): Pick<LiveEvent, Derived> {
  return {
    id,
    promoterId: promoter.id,
    promoterName: promoter.displayName,
    lineupIds: [],
    lineup: [],
    status: 'draft',
    salesStopped: false,
    changedAt: null,
    hasStaleCopies: false,
    currency: context.settings.currency,
    publishedAt: null,
    createdAt: context.now(),
  };
}
