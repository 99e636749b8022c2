import { getQuietWindow } from './familyTime';

const NIGHT = { startMinute: 20 * 60, endMinute: 7 * 60, timeZone: 'America/New_York' };
const SCHOOL_DAY = { startMinute: 9 * 60, endMinute: 15 * 60, timeZone: 'America/New_York' };

test.each([
  [
    'is tonight in the afternoon',
    NIGHT,
    '2027-01-11T15:00-05:00',
    '2027-01-11T20:00-05:00',
    '2027-01-12T07:00-05:00',
  ],
  [
    'is tonight before midnight',
    NIGHT,
    '2027-01-11T23:59-05:00',
    '2027-01-11T20:00-05:00',
    '2027-01-12T07:00-05:00',
  ],
  [
    'began yesterday after midnight',
    NIGHT,
    '2027-01-01T00:30-05:00',
    '2026-12-31T20:00-05:00',
    '2027-01-01T07:00-05:00',
  ],
  [
    'advances at its end',
    NIGHT,
    '2027-01-12T07:00-05:00',
    '2027-01-12T20:00-05:00',
    '2027-01-13T07:00-05:00',
  ],
  [
    'is shorter when clocks go forward',
    NIGHT,
    '2027-03-13T12:00-05:00',
    '2027-03-13T20:00-05:00',
    '2027-03-14T07:00-04:00',
  ],
  [
    'is longer when clocks go back',
    NIGHT,
    '2027-11-06T12:00-04:00',
    '2027-11-06T20:00-04:00',
    '2027-11-07T07:00-05:00',
  ],
  [
    'can lie within one day',
    SCHOOL_DAY,
    '2027-01-11T10:00-05:00',
    '2027-01-11T09:00-05:00',
    '2027-01-11T15:00-05:00',
  ],
  [
    'is tomorrow after a daytime one',
    SCHOOL_DAY,
    '2027-01-11T16:00-05:00',
    '2027-01-12T09:00-05:00',
    '2027-01-12T15:00-05:00',
  ],
])('the quiet window %s', (_title, quietHours, now, startsAt, endsAt) => {
  expect(getQuietWindow(quietHours, Date.parse(now))).toEqual({
    startsAt: Date.parse(startsAt),
    endsAt: Date.parse(endsAt),
  });
});

test('an unknown time zone is refused', () => {
  expect(() => getQuietWindow({ ...NIGHT, timeZone: 'Mars/Olympus' }, 0)).toThrow('Mars/Olympus is unknown');
});
