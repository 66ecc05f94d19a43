import { CalendarExportScreen } from '../../screens/calendar/CalendarExportScreen';
import { CalendarScreen } from '../../screens/calendar/CalendarScreen';
import type { Routes } from '../Routes';

export type CalendarParams = {
  Calendar: undefined;
  CalendarExport: undefined;
};

export const calendarRoutes: Routes<CalendarParams> = {
  Calendar: { path: 'calendar', screen: CalendarScreen },
  CalendarExport: { path: 'calendar/export', screen: CalendarExportScreen },
};
