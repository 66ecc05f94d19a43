import { expect, test } from 'vitest';
import { maskContacts } from './maskContacts';

test.each([
  ['212-555-0142 or act@example.com', 'US', '••• or •••'],
  ['555-0142', 'US', '•••'],
  ['act (at) example (dot) com', 'US', '•••'],
  ['act at example dot com', 'US', '•••'],
  ['Mail Act.Name+gigs@mail.example.co.uk.', 'US', 'Mail •••.'],
  ['call (212) 555 0142 at 18:00', 'US', 'call ••• at 18:00'],
  ['2 1 2 5 5 5 0 1 4 2', 'US', '•••'],
  ['212-500-2000', 'US', '•••'],
  ['+49 30 901820', 'US', '•••'],
  ['0151 23456789', 'US', '•••'],
  ['06.12.34.56.78', 'FR', '•••'],
  ['Ruf an: 030/901820', 'DE', 'Ruf an: •••'],
  ['2125550142', '', '•••'],
])('%s from %s becomes %s', (text, country, masked) => {
  expect(maskContacts(text, country)).toBe(masked);
});

test.each([
  '2027-06-12, 18:00-21:30, 1,500.00',
  'budget 1500-2000',
  '410 Alder Street, TX 78701-1234',
  'budget 800-1200 for 150 guests',
  'am 12.06.2027 18:00, 1.200,00 €, 10115 Berlin',
  'See you at 410 Alder Street @ 8. Thanks',
])('%s stays', (text) => {
  expect(maskContacts(text, 'US')).toBe(text);
  expect(maskContacts(text, 'DE')).toBe(text);
});
