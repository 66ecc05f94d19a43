import {
  bookingsRefusal,
  dayIn,
  daySchema,
  gigDetailsSchema,
  gigSpan,
  gigTimeRefusal,
  gigVenueRefusal,
  idSchema,
  minuteIn,
  type City,
  type Refusal,
  type Service,
  type Span,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { useAccount } from '../../../provider/account';
import { useNow } from '../../../provider/now';
import type { Offer } from '../../../services/bookings/offer';

const chosenMinute = z.int().nullable().pipe(z.int());

const formSchema = gigDetailsSchema.extend({
  serviceId: idSchema,
  day: z.string().nullable().pipe(daySchema),
  startMin: chosenMinute,
  endMin: chosenMinute,
  city: z.custom<City>(),
});

type Entries = z.input<typeof formSchema>;
type Checked = z.output<typeof formSchema>;

export interface Preset {
  day?: string;
  serviceId?: string;
}

/** The form, and what follows from its entries so far. */
export interface RequestDraft extends Offer {
  form: UseFormReturn<Entries, unknown, Checked>;
  now: Date;
  city: City;
  service: Service | undefined;
  span: Span | null;
  timeRefusal: Refusal | null;
  venueRefusal: Refusal | null;
}

function firstEntries(
  { act, services, event }: Offer,
  preset: Preset,
  home: City | null,
): DefaultValues<Entries> {
  return {
    serviceId: (services.find(({ id }) => id === preset.serviceId) ?? services[0])?.id,
    day: daySchema.safeParse(preset.day).data ?? null,
    startMin: null,
    endMin: null,
    city: home && !gigVenueRefusal(act, home) ? home : act.baseCity,
    street: '',
    eventType: undefined,
    note: '',
    ...(event && {
      day: dayIn(event.startAt, event.timeZone),
      startMin: minuteIn(event.startAt, event.timeZone),
      endMin: minuteIn(event.endAt, event.timeZone),
      city: event.city,
      street: [event.venueName, event.address].filter(Boolean).join(', '),
    }),
  };
}

export function useRequestForm(offer: Offer, preset: Preset): RequestDraft {
  const now = useNow();
  const form = useForm<Entries, unknown, Checked>({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: firstEntries(offer, preset, useAccount().city),
  });
  const [serviceId, day, startMin, endMin, city] = useWatch({
    control: form.control,
    name: ['serviceId', 'day', 'startMin', 'endMin', 'city'],
  });
  const service = offer.services.find(({ id }) => id === serviceId);
  const hasTimes = day !== null && startMin !== null && endMin !== null;
  const span = hasTimes ? gigSpan(day, startMin, endMin, city.timeZone) : null;

  function checkTime(): Refusal | null {
    if (!service) return bookingsRefusal('serviceGone');
    if (!span) return hasTimes ? bookingsRefusal('noSuchTime') : null;
    return gigTimeRefusal({ span, schedule: offer.schedule, minHours: service.minHours, now });
  }

  return {
    ...offer,
    form,
    now,
    city,
    service,
    span,
    timeRefusal: checkTime(),
    venueRefusal: gigVenueRefusal(offer.act, city),
  };
}
