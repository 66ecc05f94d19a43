import type { EntertainerProfile, LiveEvent, Schedule, Service } from '@footlight/domain';
import { combineLive } from '../core/combineLive';
import type { Live } from '../core/live';
import { useOfferedServices, usePublicSchedule } from '../discover/profile';
import { useEvent } from '../events/events';

/** The records that the request form needs. */
export interface Offer {
  act: EntertainerProfile;
  services: Service[];
  schedule: Schedule;
  event: LiveEvent | null;
}

/** `data` is null when `act` has no active service or no weekly hours. */
export function useOffer(
  act: EntertainerProfile,
  eventId?: string,
): Omit<Live<Offer | null>, 'updatedAt'> {
  const event = useEvent(eventId);
  const sources = {
    schedule: usePublicSchedule(act.id),
    services: useOfferedServices(act),
    event: eventId ? event : { ...event, data: null },
  };
  return combineLive(sources, ({ schedule, ...records }) =>
    schedule?.rules.length && records.services.length > 0 ? { ...records, act, schedule } : null,
  );
}
