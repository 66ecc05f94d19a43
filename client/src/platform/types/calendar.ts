export type CalendarPlatform = Record<never, never>;
