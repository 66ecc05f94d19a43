import { LOGINS } from '../../logins';
import { AUSTIN } from '../../world/cities';
import type { PlannedEvent, Venue } from './plannedEvent';

const JUNO = { ...LOGINS.promoter, city: AUSTIN };
const KILN: Venue = ['The Kiln', '410 Alder Street', 30.2605, -97.7215];
const LANTERN: Venue = ['Lantern Room', '2201 South Lamar Boulevard', 30.2385, -97.7845];
const YARD: Venue = ['Pecan Yard', '5400 Burnet Road', 30.3285, -97.7395];

/** The events of the promoter's login. */
export const OWN_EVENTS = {
  afterglow: {
    title: 'Afterglow',
    category: 'club',
    promoter: JUNO,
    venue: KILN,
    when: { inDays: 6, weekday: 5, hour: 22, hours: 6 },
    tiers: { 'Early bird': [18, 200], General: [25, 600], Balcony: [60, 50] },
    booked: ['nova', 'low-tide'],
    description:
      'Six hours of house and disco in a former brickworks, with the courtyard open all night. 21 and over; bring photo ID.',
  },
  running: {
    title: 'Open Decks',
    category: 'club',
    promoter: JUNO,
    venue: YARD,
    when: { inDays: 0, hours: 9 },
    tiers: { General: [15, 220], Terrace: [35, 40] },
    confirmed: ['marigold', 'kilowatt'],
    description: 'Two selectors, one long session under the pecan trees. Come and go as you like.',
  },
  ended: {
    title: 'Neon Rodeo',
    category: 'club',
    promoter: JUNO,
    venue: KILN,
    when: { inDays: -7, hour: 21, hours: 5 },
    tiers: { General: [20, 300], Balcony: [45, 50] },
    confirmed: ['nova', 'paloma-norte'],
    description: 'Cumbia, country edits and disco. Boots welcome.',
  },
  comedy: {
    title: 'Tight Five',
    category: 'comedy',
    promoter: JUNO,
    venue: LANTERN,
    when: { inDays: 1, weekday: 6, hour: 20, hours: 2 },
    tiers: { General: [14, 120], 'Front table': [28, 16] },
    confirmed: ['marty-okoye', 'tess-winslow', 'priya-raman'],
    description: 'Three comics, all new material, and a bell that nobody wants to hear.',
  },
  concert: {
    title: 'Velvet Hour',
    category: 'concert',
    promoter: JUNO,
    venue: KILN,
    when: { inDays: 16, weekday: 6, hour: 19, hours: 4 },
    tiers: { Standing: [22, 400], Balcony: [48, 50] },
    booked: ['velvet-armadillo'],
    confirmed: ['amara-sol'],
    invited: ['nova'],
    description: 'A full band, a horn section and a slow-burning soul set to open the night.',
  },
  draft: {
    title: 'Rooftop Sundown',
    category: 'club',
    promoter: JUNO,
    venue: ['Alder Rooftop', '88 Rainey Street', 30.2595, -97.7385],
    when: { inDays: 30, weekday: 6, hour: 17, hours: 6 },
    tiers: { General: [20, 180] },
    confirmed: ['marigold'],
    invited: ['paloma-norte'],
    isDraft: true,
    description: 'Balearic records from golden hour until the skyline lights up.',
  },
} satisfies Record<string, PlannedEvent>;
