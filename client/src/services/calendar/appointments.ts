import type { Appointment, CalendarEntry } from '@footlight/domain';
import { usePublicLink } from '../core/links';

/** Blocked dates stay out: they usually come from the calendar that this is exported to. */
export function useAppointmentsOf(): (entries: CalendarEntry[]) => Appointment[] {
  const linkTo = usePublicLink();
  return (entries) =>
    entries
      .filter(({ kind }) => kind !== 'blocked')
      .map(({ opens, title, detail, place, startAt, endAt, timeZone }) => ({
        link: linkTo(`/${opens.kind}/${opens.id}`),
        title: [title, detail].filter(Boolean).join(' · '),
        place,
        startAt,
        endAt,
        timeZone,
      }));
}
