import i18next from 'i18next';
import '../../client/src/locales';

test.each([
  ['en', 1, '1 day'],
  ['en', 2, '2 days'],
  ['de', 1, '1 Tag'],
  ['de', 0, '0 Tage'],
])('%s pluralizes %d without Intl.PluralRules', (lng, count, expected) => {
  expect(Intl.PluralRules).toBeUndefined();
  expect(i18next.t('duration.days', { lng, count })).toBe(expected);
});
