import { workingWeekdays, type EntertainerProfile, type Schedule } from '@footlight/domain';
import { onWrite } from '../../core/feature';
import { indexAct } from './indexAct';
import { packRow } from './rows';

const rowOf = (profile: EntertainerProfile | null): string =>
  profile?.listed ? packRow(profile, []) : '';
const weekdaysOf = (schedule: Schedule | null): string =>
  workingWeekdays(schedule?.rules ?? []).join();

export const indexProfile = onWrite(
  'entertainerProfiles',
  async (context, { id, before, after }) => {
    if (rowOf(before) !== rowOf(after)) await indexAct(context, id);
  },
);

export const indexSchedule = onWrite('schedules', async (context, { id, before, after }) => {
  if (weekdaysOf(before) !== weekdaysOf(after)) await indexAct(context, id);
});
