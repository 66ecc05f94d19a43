import type { Day, Point, Span } from '../core';
import type { City } from '../places/records';

export const ACT_CATEGORIES = [
  'dj',
  'mc',
  'band',
  'singer',
  'dancer',
  'comedian',
  'other',
] as const;
export type ActCategory = (typeof ACT_CATEGORIES)[number];
export type RateType = 'hourly' | 'flat';

export interface Rate {
  rateType: RateType;
  rateCents: number;
}

/** The part of a profile that its owner writes. */
export interface ActDetails {
  stageName: string;
  categories: ActCategory[];
  bio: string;
  travelRadiusKm: number;
  gapMinutes: number;
}

/** Its id is the entertainer's user id. */
export interface EntertainerProfile extends ActDetails {
  id: string;
  /** Availability is in this city's zone. */
  baseCity: City;
  /** Rounded to about 2 km. */
  position: Point;
  published: boolean;
  /** Verified and published: what lets other people read the profile. */
  listed: boolean;
  verifiedAt: Date | null;
  coverKey: string | null;
  thumbKey: string | null;
  startingRate: Rate | null;
  ratingAvg: number;
  ratingCount: number;
  /** Reviews with one to five stars. */
  starCounts: number[];
  gigsPlayed: number;
  usualReplyMinutes: number | null;
  /** 100 for dollars, 1 for yen: how the security rules know the limits of a rate. */
  centsPerUnit: number;
  /** The stage name that support was last asked to look at. */
  queuedName: string | null;
  /** Stamped with each of the owner's edits, to the profile or to any of its records. */
  editedAt: Date;
  createdAt: Date;
}

export interface Media {
  id: string;
  ownerId: string;
  kind: 'photo' | 'video';
  key: string;
  thumbKey: string | null;
  order: number;
}

export interface Service extends Rate {
  id: string;
  entertainerId: string;
  title: string;
  description: string;
  minHours: number | null;
  active: boolean;
}

/** Weekday 0 is Sunday, and `endMin` may pass 1440. */
export interface WeeklyWindow {
  weekday: number;
  startMin: number;
  endMin: number;
}

export interface AvailabilityRule extends WeeklyWindow {
  id: string;
  entertainerId: string;
}

export interface BlockedDate {
  id: string;
  entertainerId: string;
  date: Day;
  reason: string | null;
}

/** When an act can be booked, without the reasons. Its id is the entertainer's. */
export interface Schedule {
  id: string;
  timeZone: string;
  gapMinutes: number;
  rules: WeeklyWindow[];
  blockedDates: Day[];
  /** Accepted and paid bookings that haven't ended. */
  busy: Span[];
}

export interface ActsCollections {
  entertainerProfiles: EntertainerProfile;
  media: Media;
  services: Service;
  availabilityRules: AvailabilityRule;
  blockedDates: BlockedDate;
  schedules: Schedule;
}
