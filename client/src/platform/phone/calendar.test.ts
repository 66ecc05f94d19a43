import { after, DAY, HOUR } from '@footlight/domain';
import { Platform } from 'react-native';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { calendar } from './calendar';

const device = vi.hoisted(() => ({ calendars: new Set(), events: new Set() }));

vi.mock('react-native', () => ({ Platform: {} }));
vi.mock('expo-calendar', () => {
  const keep = (set, fields) => {
    const kept = {
      ...fields,
      update: async (changes) => Object.assign(kept, changes),
      delete: async () => set.delete(kept),
    };
    set.add(kept);
    return kept;
  };
  return {
    EntityTypes: { EVENT: 'event' },
    SourceType: { LOCAL: 'local' },
    CalendarAccessLevel: { OWNER: 'owner' },
    getDefaultCalendarSync: () => ({ source: { id: 'default' } }),
    getCalendars: async () => [...device.calendars],
    createCalendar: async (details) =>
      keep(device.calendars, {
        ...details,
        allowsModifications: true,
        createEvent: async (fields) => keep(device.events, fields),
        listEvents: async (from, until) =>
          [...device.events].filter(
            ({ startDate, endDate }) => startDate >= from && endDate <= until,
          ),
      }),
  };
});

const now = new Date();
const gig = (id, days) => ({
  link: `footlight:///bookings/${id}`,
  title: id,
  place: 'Austin',
  timeZone: 'America/Chicago',
  startAt: after(now, days * DAY),
  endAt: after(now, days * DAY + HOUR),
});
const sync = (...appointments) => calendar.exporter.keepInStep(appointments, 'red');
const titles = () => [...device.events].map(({ title }) => title);

describe.each(['ios', 'android'])('the device calendar on %s', (os) => {
  beforeEach(() => {
    Platform.OS = os;
    device.calendars.clear();
    device.events.clear();
  });

  test('syncing again adds nothing', async () => {
    await sync(gig('a', 3), gig('distant', 2000));
    await sync(gig('a', 3), gig('distant', 2000));
    expect(titles()).toEqual(['a']);
    expect(device.calendars.size).toBe(1);
  });

  test('a moved date is updated in place, a cancelled one goes and a past one stays', async () => {
    await sync(gig('moved', 3), gig('cancelled', 4), gig('past', -3));
    const [moved] = device.events;
    await sync(gig('moved', 9));
    expect(titles()).toEqual(['moved', 'past']);
    expect(moved.startDate).toEqual(gig('moved', 9).startAt);
  });

  test("another phone's copy goes, and the person's own event stays", async () => {
    await sync(gig('a', 3));
    const [[own], [event]] = [device.calendars, device.events];
    await own.createEvent(event);
    await own.createEvent({ ...event, title: 'Dentist', notes: '' });
    await sync(gig('a', 3));
    expect(titles()).toEqual(['a', 'Dentist']);
  });

  test('switching off deletes the calendar', async () => {
    await sync(gig('a', 3));
    await calendar.exporter.remove();
    expect(device.calendars.size).toBe(0);
  });
});
