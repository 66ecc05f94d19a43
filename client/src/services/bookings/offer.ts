import type { EntertainerProfile, LiveEvent, Schedule, Service } from '@footlight/domain';
import type { Live } from '../core/live';
import { useOfferedServices, usePublicProfile, usePublicSchedule } from '../discover/profile';
import { useEvent } from '../events/events';

/** All that a request is made from. */
export interface Offer {
  act: EntertainerProfile;
  services: Service[];
  schedule: Schedule;
  event: LiveEvent | null;
}

export function useOffer(
  actId: string,
  eventId?: string,
): Pick<Live<Offer | null>, 'data' | 'error' | 'refetch'> {
  const act = usePublicProfile(actId);
  const schedule = usePublicSchedule(encodeURIComponent(actId));
  const services = useOfferedServices(actId);
  const event = useEvent(eventId);
  const parts = [act, schedule, services, ...(eventId ? [event] : [])];
  const isLoading = act.data !== null && parts.some(({ data }) => data === undefined);
  return {
    data: isLoading
      ? undefined
      : act.data &&
        schedule.data && {
          act: act.data,
          schedule: schedule.data,
          services: services.data ?? [],
          event: event.data ?? null,
        },
    error: parts.find(({ error }) => error)?.error ?? null,
    refetch: () => parts.forEach((part) => part.refetch()),
  };
}
