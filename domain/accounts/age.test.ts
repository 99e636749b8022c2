import { getAgeBand } from './age';

const NOW = Date.UTC(2027, 5, 15);

test.each([
  ['2024-05', 'child'],
  ['2014-07', 'child'],
  ['2014-05', 'teen'],
  ['2012-07', 'teen'],
  ['2012-05', 'tooOld'],
  ['1950-01', 'tooOld'],
])('in June 2027, someone born in %s is in the band %s', (birthYearMonth, ageBand) => {
  expect(getAgeBand(birthYearMonth, NOW)).toBe(ageBand);
});

test.each([
  ['2014-06', 'child'],
  ['2012-06', 'teen'],
])('in the birth month itself, %s counts as the younger band, %s', (birthYearMonth, ageBand) => {
  expect(getAgeBand(birthYearMonth, NOW)).toBe(ageBand);
});

test('a December birthday takes effect in January', () => {
  expect(getAgeBand('2013-12', Date.UTC(2026, 11, 31))).toBe('child');
  expect(getAgeBand('2013-12', Date.UTC(2027, 0, 1))).toBe('teen');
});

test.each(['2028-01', '2026-01', '1900-01', '2016-00', '2016-13', '2016-1', '16-01', ''])(
  '"%s" is invalid',
  (birthYearMonth) => {
    expect(getAgeBand(birthYearMonth, NOW)).toBe('invalid');
  },
);
