import {
  dayIn,
  daySchema,
  detailsOfEvent,
  eventDetailsSchema,
  eventTimeProblem,
  instantAt,
  minuteIn,
  shiftDay,
  type City,
  type Day,
  type EventDetails,
  type EventTimeProblem,
  type LiveEvent,
} from '@footlight/domain';
import { z } from 'zod';

export interface DetailsForm extends Pick<
  EventDetails,
  'title' | 'description' | 'category' | 'posterKey'
> {
  city: City | null;
  startDay: Day | null;
  startMin: number | null;
  /** Null while it simply follows from the times. */
  endDay: Day | null;
  endMin: number | null;
}

export type DetailsProblem = EventTimeProblem | 'required' | 'skippedTime';
type Times = Pick<DetailsForm, 'startDay' | 'startMin' | 'endMin'>;

/** An end earlier on the clock than the start is the next morning. */
export function impliedEndDay({ startDay, startMin, endMin }: Times): Day | null {
  const isOvernight = startMin !== null && endMin !== null && endMin < startMin;
  return startDay && shiftDay(startDay, isOvernight ? 1 : 0);
}

export function detailsFormOf(event: LiveEvent | null, homeCity: City | null): DetailsForm {
  if (!event) {
    const times = { startDay: null, startMin: 20 * 60, endDay: null, endMin: 23 * 60 };
    return {
      title: '',
      description: '',
      category: 'club',
      posterKey: null,
      city: homeCity,
      ...times,
    };
  }
  const { title, description, category, posterKey, city, startAt, endAt, timeZone } = event;
  const times = {
    startDay: dayIn(startAt, timeZone),
    startMin: minuteIn(startAt, timeZone),
    endMin: minuteIn(endAt, timeZone),
  };
  const lastDay = dayIn(endAt, timeZone);
  const endDay = lastDay === impliedEndDay(times) ? null : lastDay;
  return { title, description, category, posterKey, city, ...times, endDay };
}

/** Turns the form into what is saved. Each time field's issue has a `DetailsProblem` as its message. */
export function detailsFormSchema(event: LiveEvent | null): z.ZodType<EventDetails, DetailsForm> {
  const day = z
    .string()
    .nullable()
    .refine((text) => daySchema.safeParse(text).success, 'required');
  const minute = z.number().nullable().pipe(z.number('required'));
  return eventDetailsSchema
    .pick({ title: true, description: true, category: true, posterKey: true })
    .extend({
      city: z.custom<City | null>().pipe(z.custom<City>(Boolean)),
      startDay: day.pipe(z.string()),
      startMin: minute,
      endDay: z.null().or(day),
      endMin: minute,
    })
    .transform(({ city, startDay, startMin, endDay, endMin, ...text }, context) => {
      const refuse = (field: keyof DetailsForm, message: DetailsProblem): never => {
        context.addIssue({ code: 'custom', path: [field], message });
        return z.NEVER;
      };
      const zone = city.timeZone;
      // An untouched time keeps its instant, also in the hour that the clocks repeat.
      const instant = (on: Day, at: number, saved?: Date): Date | null =>
        saved && dayIn(saved, zone) === on && minuteIn(saved, zone) === at
          ? saved
          : instantAt(on, at, zone);
      const lastDay = endDay ?? impliedEndDay({ startDay, startMin, endMin }) ?? startDay;
      const startAt = instant(startDay, startMin, event?.startAt);
      const endAt = instant(lastDay, endMin, event?.endAt);
      if (!startAt) return refuse('startMin', 'skippedTime');
      if (!endAt) return refuse('endMin', 'skippedTime');
      const problem = eventTimeProblem({ startAt, endAt }, new Date(), event);
      if (problem) return refuse(problem === 'startInPast' ? 'startDay' : 'endDay', problem);

      const { lat, lng } = event?.city.id === city.id ? event : city;
      const saved = event ? detailsOfEvent(event) : { venueName: '', address: '' };
      return { ...saved, ...text, startAt, endAt, lat, lng, cityId: city.id };
    });
}
