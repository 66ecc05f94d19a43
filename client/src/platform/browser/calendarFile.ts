import type { Appointment } from '@footlight/domain';
import { createEvents } from 'ics';

export function calendarFileOf(appointments: Appointment[]): string {
  const { error, value } = createEvents(
    appointments.map(({ link, title, place, startAt, endAt }) => ({
      // With the same uid, importing a newer file updates an entry and doesn't repeat it.
      uid: link,
      title,
      location: place,
      description: link,
      start: startAt.getTime(),
      end: endAt.getTime(),
      startInputType: 'utc',
      endInputType: 'utc',
    })),
    { productId: 'Footlight', calName: 'Footlight' },
  );
  if (value === null) throw error;
  return value;
}
