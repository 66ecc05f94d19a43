import { after, DAY, planCalendarSync, type Appointment } from '@footlight/domain';
import {
  CalendarAccessLevel,
  createCalendar,
  EntityTypes,
  getCalendars,
  getDefaultCalendarSync,
  requestCalendarPermissions,
  SourceType,
  type ExpoCalendar,
  type ExpoCalendarEvent,
} from 'expo-calendar';
import { Platform } from 'react-native';
import type { CalendarPlatform } from '../types/calendar';

const NAME = 'Footlight';
// iOS lists at most four years at once.
const [LOOK_BACK, LOOK_AHEAD] = [90 * DAY, 3 * 365 * DAY];
const APP_LINK = /\S+\/(bookings|tickets|events)\/[\w-]+/;

type Fields = Pick<ExpoCalendarEvent, 'title' | 'notes' | 'startDate' | 'endDate'> & {
  location: string;
};

function fieldsOf({ title, place, link, startAt, endAt }: Appointment): Fields {
  return { title, location: place, notes: link, startDate: startAt, endDate: endAt };
}

/** Nothing for an event that the person put in our calendar themselves. */
function copyIn(event: ExpoCalendarEvent): (Appointment & { event: ExpoCalendarEvent })[] {
  const link = APP_LINK.exec(event.notes)?.[0];
  if (!link) return [];
  const { title, location, timeZone, startDate, endDate } = event;
  return [
    {
      event,
      link,
      title,
      place: location ?? '',
      timeZone,
      startAt: new Date(startDate),
      endAt: new Date(endDate),
    },
  ];
}

const isOurs = ({ title, allowsModifications }: ExpoCalendar): boolean =>
  title === NAME && allowsModifications;

async function ownCalendar(color: string): Promise<ExpoCalendar> {
  const calendars = await getCalendars(EntityTypes.EVENT);
  const existing = calendars.find(isOurs);
  if (existing) return existing;
  if (Platform.OS === 'android') {
    return createCalendar({
      title: NAME,
      name: NAME,
      color,
      source: { isLocalAccount: true, name: NAME, type: SourceType.LOCAL },
      ownerAccount: NAME,
      accessLevel: CalendarAccessLevel.OWNER,
      isVisible: true,
      isSynced: true,
    });
  }
  // Google and Exchange accounts take no new calendars on iOS.
  const { source } =
    calendars.find(
      (each) => each.source.name === 'iCloud' || each.source.type === SourceType.LOCAL,
    ) ?? getDefaultCalendarSync();
  return createCalendar({ title: NAME, color, entityType: EntityTypes.EVENT, sourceId: source.id });
}

async function keepInStep(appointments: Appointment[], color: string): Promise<void> {
  const now = new Date();
  const [from, until] = [after(now, -LOOK_BACK), after(now, LOOK_AHEAD)];
  const own = await ownCalendar(color);
  const { add, update, remove } = planCalendarSync(
    // What the listing can't see would be added again on every run.
    appointments.filter(({ startAt, endAt }) => startAt > from && endAt < until),
    (await own.listEvents(from, until)).flatMap(copyIn),
    now,
  );
  for (const { event } of remove) await event.delete();
  for (const { copy, to } of update)
    await copy.event.update({ ...fieldsOf(to), timeZone: to.timeZone });
  for (const each of add) await own.createEvent({ ...fieldsOf(each), timeZone: each.timeZone });
}

async function requestAccess(): Promise<boolean> {
  return (await requestCalendarPermissions()).granted;
}

async function usualCalendar(): Promise<ExpoCalendar> {
  if (Platform.OS === 'ios') return getDefaultCalendarSync();
  const writable = (await getCalendars()).filter(
    (each) => each.allowsModifications && !isOurs(each),
  );
  const usual = writable.find(({ isPrimary }) => isPrimary) ?? writable[0];
  if (!usual) throw new Error('This phone has no calendar to write to.');
  return usual;
}

export const calendar: CalendarPlatform = {
  async addOne(appointment) {
    if (!(await requestAccess())) return 'denied';
    await (await usualCalendar()).addEventWithForm(fieldsOf(appointment));
    return 'offered';
  },
  exporter: {
    kind: 'mirror',
    requestAccess,
    keepInStep,
    remove: async () => (await getCalendars(EntityTypes.EVENT)).find(isOurs)?.delete(),
  },
};
