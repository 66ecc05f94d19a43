import type { ActCategory } from '@footlight/domain';

interface Offers {
  hourly: { title: string; description: string; minHours: number | null };
  /** Each costs so many times the act's hourly rate. */
  flat: [title: string, description: string, hours: number][];
}

export const OFFERS: Record<ActCategory, Offers> = {
  dj: {
    hourly: { title: 'Club set', description: '', minHours: 2 },
    flat: [
      ['Wedding, full evening', 'Sound and lights included', 12],
      ['House party', 'A compact rig for up to 60 guests', 4],
    ],
  },
  mc: {
    hourly: { title: 'Hosting', description: 'With a planning call beforehand', minHours: 2 },
    flat: [['Gala or awards night', 'Script, rehearsal and the whole evening', 8]],
  },
  band: {
    hourly: { title: 'Live set', description: 'We bring the backline', minHours: 2 },
    flat: [['Wedding reception', 'Three sets and your first dance', 6]],
  },
  singer: {
    hourly: {
      title: 'Dinner or cocktail set',
      description: 'Small sound system included',
      minHours: 1,
    },
    flat: [['Ceremony', 'Three songs of your choice', 3]],
  },
  dancer: {
    hourly: {
      title: 'Dance class for your guests',
      description: 'No experience needed',
      minHours: 1,
    },
    flat: [['Showpiece', 'Two routines with a costume change', 3]],
  },
  comedian: {
    hourly: { title: 'Stand-up set', description: '', minHours: null },
    flat: [['Written for your night', 'New material about your people', 5]],
  },
  other: {
    hourly: { title: 'Table to table', description: 'Close-up, while guests mingle', minHours: 1 },
    flat: [['Stage show', '45 minutes, for all ages', 4]],
  },
};
