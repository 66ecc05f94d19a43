import { bucketOf, QUARTER_HOUR } from '../sales/buckets';
import type { Attendance } from './records';

/** What letting one person in at a time adds to the head count, or what taking that back removes. */
export function admissionChange(tierId: string, at: Date, admitted: 1 | -1): Partial<Attendance> {
  return {
    tiers: { [tierId]: { admitted } },
    quarters: { [bucketOf(at, QUARTER_HOUR)]: { admitted } },
  };
}
