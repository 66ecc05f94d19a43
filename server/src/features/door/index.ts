import type { Feature } from '../../core/feature';
import { addGuest } from './addGuest';
import { admitByName } from './admitByName';
import { inviteStaff, withdrawInvite } from './inviteStaff';
import { joinDoor, previewInvite } from './joinDoor';
import { listShifts } from './listShifts';
import { removeStaff } from './removeStaff';
import { scanTicket } from './scanTicket';
import { searchHolders } from './searchHolders';
import { undoCheckIn } from './undoCheckIn';

export const door: Feature<'door'> = {
  handlers: {
    scan: scanTicket,
    admit: admitByName,
    undo: undoCheckIn,
    search: searchHolders,
    addGuest,
    invite: inviteStaff,
    withdrawInvite,
    previewInvite,
    join: joinDoor,
    removeStaff,
    shifts: listShifts,
  },
};
