import type { Routes } from '../Routes';

export type DoorParams = {
  DoorScanner: { eventId: string };
  DoorStaff: { eventId: string };
  GuestList: { eventId: string };
  DoorShifts: undefined;
};

export const doorRoutes: Routes<DoorParams> = {};
