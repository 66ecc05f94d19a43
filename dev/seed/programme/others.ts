import { AUSTIN, BERLIN, NEW_YORK } from '../../world/cities';
import type { PlannedEvent } from './plannedEvent';

const PORCH = { id: 'porchlight', name: 'Porchlight Presents', city: AUSTIN };
const FERRY = { id: 'last-stop', name: 'Last Stop Nights', city: NEW_YORK };
const UFER = { id: 'uferlicht', name: 'Uferlicht Kollektiv', city: BERLIN };
export const OTHER_PROMOTERS = [PORCH, FERRY, UFER];

export const OTHERS_EVENTS = {
  porch: {
    title: 'Porch Songs', category: 'concert', promoter: PORCH,
    venue: ['Mueller Bandstand', '4550 Mueller Boulevard', 30.2985, -97.6945],
    when: { inDays: 2, hour: 18, hours: 3 },
    tiers: { 'Lawn': [0, 250] },
    confirmed: ['june-calloway', 'wes-tanner'],
    description: 'Songwriters trade verses by the lake. Bring a blanket; all ages.',
  },
  flamenco: {
    title: 'Noche Flamenca', category: 'dance', promoter: PORCH,
    venue: ['Casa Faro', '3600 Bee Cave Road', 30.2845, -97.8085],
    when: { inDays: 4, hour: 20, hours: 2 },
    tiers: { 'Seated': [32, 90] },
    confirmed: ['lucia-fuego', 'los-faroles'],
    description: 'An intimate tablao with live guitar, a few feet from the boards.',
  },
  festival: {
    title: 'Creekside Fest', category: 'festival', promoter: PORCH,
    venue: ['Onion Creek Meadow', '7001 Onion Creek Drive', 30.1845, -97.7265],
    when: { inDays: 22, weekday: 6, hour: 12, hours: 11 },
    tiers: { 'Day pass': [45, 1500], 'Under 16': [10, 300] },
    confirmed: ['bluebonnet-ramblers', 'los-faroles', 'great-aldini'],
    description: 'One stage, twelve food trucks and a swimming hole.',
  },
  ferry: {
    title: 'Last Ferry', category: 'club', promoter: FERRY,
    venue: ['Pier Nine Depot', '9 Van Brunt Street', 40.6795, -74.0105],
    when: { inDays: 1, weekday: 6, hour: 22, hours: 6 },
    tiers: { 'General': [30, 500] },
    confirmed: ['night-ferry', 'mika-neon'],
    description: 'A warehouse on the water, with the harbour lights for a backdrop.',
  },
  cellar: {
    title: 'Late Laughs', category: 'comedy', promoter: FERRY,
    venue: ['The Low Ceiling', '212 West 72nd Street', 40.7785, -73.9825],
    when: { inDays: 3, hour: 21, hours: 2 },
    tiers: { 'General': [18, 80] },
    confirmed: ['noor-haddad', 'benny-katz'],
    description: 'Two headline sets in a basement with eighty chairs.',
  },
  jazz: {
    title: 'Blue Canal', category: 'concert', promoter: FERRY,
    venue: ['Wythe Parlor', '140 Wythe Avenue', 40.7205, -73.9585],
    when: { inDays: 9, hour: 19, hours: 3 },
    tiers: { 'Table seat': [38, 110] },
    confirmed: ['canal-street-trio', 'odette-marsh'],
    description: 'Standards and new songs, in two sets by candlelight.',
  },
  nachtschicht: {
    title: 'Nacht Schicht', category: 'club', promoter: UFER,
    venue: ['Turbinenhalle', 'Köpenicker Straße 70', 52.5105, 13.4205],
    when: { inDays: 1, weekday: 5, hour: 23, hours: 7 },
    tiers: { 'Eintritt': [20, 700] },
    confirmed: ['nachtfalter', 'spreewelle'],
    description: 'Techno auf zwei Floors, bis die erste Bahn fährt. Ab 18.',
  },
  variete: {
    title: 'Salon Minimal', category: 'other', promoter: UFER,
    venue: ['Spiegelsaal Nord', 'Schönhauser Allee 120', 52.5545, 13.4135],
    when: { inDays: 5, hour: 20, hours: 3 },
    tiers: { 'Parkett': [26, 160] },
    confirmed: ['zirkus-minimal', 'lotte-marlen'],
    description: 'Chanson, Akrobatik und ein sehr kleiner Vorhang.',
  },
  hof: {
    title: 'Hof Konzert', category: 'concert', promoter: UFER,
    venue: ['Alte Remise', 'Weserstraße 58', 52.4845, 13.4395],
    when: { inDays: 11, hour: 18, hours: 3 },
    tiers: { 'Eintritt frei': [0, 200] },
    confirmed: ['kiezkapelle'],
    description: 'Blech und Akkordeon im zweiten Hinterhof.',
  },
} satisfies Record<string, PlannedEvent>;
