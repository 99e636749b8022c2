import { getChallengeWindow, getPromptIndex, listUpcomingWindows } from './schedule';

describe('getChallengeWindow', () => {
  // prettier-ignore
  test.each([
    ['an evening that is tomorrow in UTC', 'America/New_York', '2027-01-12T03:00Z', '2027-01-11', '2027-01-11T05:00Z', '2027-01-12T05:00Z'],
    ['local midnight', 'America/New_York', '2027-01-12T05:00Z', '2027-01-12', '2027-01-12T05:00Z', '2027-01-13T05:00Z'],
    ['the last millisecond of a day', 'America/New_York', '2027-01-12T04:59:59.999Z', '2027-01-11', '2027-01-11T05:00Z', '2027-01-12T05:00Z'],
    ['a 23-hour day', 'America/New_York', '2027-03-14T12:00Z', '2027-03-14', '2027-03-14T05:00Z', '2027-03-15T04:00Z'],
    ['a 25-hour day', 'America/New_York', '2027-11-07T12:00Z', '2027-11-07', '2027-11-07T04:00Z', '2027-11-08T05:00Z'],
    ['a day that skips midnight', 'America/Havana', '2024-03-10T12:00Z', '2024-03-10', '2024-03-10T05:00Z', '2024-03-11T04:00Z'],
    ['a day that repeats midnight', 'America/Havana', '2024-11-03T12:00Z', '2024-11-03', '2024-11-03T04:00Z', '2024-11-04T05:00Z'],
    ['a half-hour offset', 'Asia/Kolkata', '2026-12-31T19:00Z', '2027-01-01', '2026-12-31T18:30Z', '2027-01-01T18:30Z'],
  ])('returns the local day for %s', (_name, timeZone, now, date, opensAt, closesAt) => {
    expect(getChallengeWindow(Date.parse(now), timeZone)).toEqual({
      date,
      opensAt: Date.parse(opensAt),
      closesAt: Date.parse(closesAt),
    });
  });

  test('rejects an unknown timeZone', () => {
    expect(() => getChallengeWindow(0, 'America/Atlantis')).toThrow('timeZone ("America/Atlantis")');
  });
});

describe('getPromptIndex', () => {
  test('uses every prompt before repeating one', () => {
    const dates = ['2027-03-13', '2027-03-14', '2027-03-15', '2027-03-16'];

    expect(dates.map((date) => getPromptIndex(date, 3))).toEqual([1, 2, 0, 1]);
  });

  test('continues the cycle into a new year', () => {
    expect(['2026-12-31', '2027-01-01'].map((date) => getPromptIndex(date, 100))).toEqual([18, 19]);
  });

  test('rejects a date that does not exist', () => {
    expect(() => getPromptIndex('2027-02-30', 100)).toThrow('received "2027-02-30"');
  });

  test('rejects a promptCount of 0', () => {
    expect(() => getPromptIndex('2027-01-01', 0)).toThrow('promptCount must be a positive integer');
  });
});

test('the upcoming days follow each other across a daylight-saving change', () => {
  const windows = listUpcomingWindows(Date.parse('2027-11-06T12:00:00Z'), 'America/New_York', 3);

  expect(windows.map(({ date }) => date)).toEqual(['2027-11-07', '2027-11-08', '2027-11-09']);
});
