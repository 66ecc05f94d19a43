import type { Appointment } from '@footlight/domain';
import type { CalendarPlatform } from '../types/calendar';
import { sharing } from './sharing';

async function download(appointments: Appointment[]): Promise<void> {
  // Few people export, so the library stays out of the first download.
  const { calendarFileOf } = await import('./calendarFile');
  await sharing.saveFile({
    name: 'footlight.ics',
    contentType: 'text/calendar',
    text: calendarFileOf(appointments),
  });
}

export const calendar: CalendarPlatform = {
  addOne: (appointment) => download([appointment]).then(() => 'downloaded'),
  exporter: { kind: 'file', download },
};
