import { GuestListScreen } from '../../screens/door/guests/GuestListScreen';
import { DoorScannerScreen } from '../../screens/door/scanner/DoorScannerScreen';
import { DoorInviteScreen } from '../../screens/door/staff/DoorInviteScreen';
import { DoorShiftsScreen } from '../../screens/door/staff/DoorShiftsScreen';
import { DoorStaffScreen } from '../../screens/door/staff/DoorStaffScreen';
import type { Routes } from '../Routes';

export type DoorParams = {
  DoorScanner: { eventId: string };
  DoorStaff: { eventId: string };
  DoorInvite: { eventId: string; token: string };
  GuestList: { eventId: string };
  DoorShifts: undefined;
};

export const doorRoutes: Routes<DoorParams> = {
  DoorShifts: { path: 'door', screen: DoorShiftsScreen },
  DoorScanner: { path: 'door/:eventId', screen: DoorScannerScreen },
  DoorInvite: { path: 'door/:eventId/join/:token', screen: DoorInviteScreen },
  DoorStaff: { path: 'promoter/events/:eventId/staff', screen: DoorStaffScreen },
  GuestList: { path: 'promoter/events/:eventId/guests', screen: GuestListScreen },
};
