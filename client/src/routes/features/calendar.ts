import type { Routes } from '../Routes';

export type CalendarParams = {
  Calendar: undefined;
  CalendarExport: undefined;
};

export const calendarRoutes: Routes<CalendarParams> = {};
