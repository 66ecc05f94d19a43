import type { EventStatus, LiveEvent } from './records';

export type EventPhase = Exclude<EventStatus, 'published'> | 'onSale' | 'paused' | 'running';
export type EventTiming = Pick<LiveEvent, 'status' | 'startAt' | 'endAt' | 'salesStopped'>;

/** Goes by the clock, so an event is over before the sweep has marked it so. */
export function eventPhase(event: EventTiming, now: Date): EventPhase {
  if (event.status !== 'published') return event.status;
  if (event.endAt <= now) return 'ended';
  if (event.salesStopped) return 'paused';
  return event.startAt <= now ? 'running' : 'onSale';
}

export function isEventClosed(event: EventTiming, now: Date): boolean {
  return ['cancelled', 'ended'].includes(eventPhase(event, now));
}
