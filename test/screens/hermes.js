// Removes from Node what the Hermes of React Native 0.86 (250829098.0) lacks, so that the app and
// its libraries fail here as they would on a phone.
const MISSING_MEMBERS = [
  [globalThis, ['FinalizationRegistry', 'Iterator', 'WebAssembly', 'crypto']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [
    Intl,
    [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  ],
  // On iOS formatToParts is missing for numbers, and mislabels the parts of dates.
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names) delete owner[name];
}
