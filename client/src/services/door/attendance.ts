import type { Attendance } from '@footlight/domain';
import { doc } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live } from '../core/live';

/** Null until the event's first ticket. Refused for anyone who doesn't work its door. */
export function useAttendance(eventId: string): Live<Attendance | null> {
  return useLiveDoc(doc(useCollections()('attendance'), eventId));
}
