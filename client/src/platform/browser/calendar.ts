import type { CalendarPlatform } from '../types/calendar';

export const calendar: CalendarPlatform = {};
