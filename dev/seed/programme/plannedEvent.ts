import type { City, EventCategory } from '@footlight/domain';

export type Venue = [name: string, address: string, lat: number, lng: number];

export interface PlannedEvent {
  title: string;
  category: EventCategory;
  promoter: { id: string; name: string; city: City };
  venue: Venue;
  /** The first `weekday` on or after `inDays` from today. Without an hour it is under way. */
  when: { inDays: number; weekday?: number; hour?: number; hours: number };
  tiers: Record<string, [price: number, quantity: number]>;
  /** Each plays an equal share of the night. */
  booked?: string[];
  confirmed?: string[];
  invited?: string[];
  isDraft?: boolean;
  description: string;
}
