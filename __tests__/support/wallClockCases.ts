import { computeLockAt, getLocalDayKey, getUtcOffsetMinutes } from '../../src/core/time/wallClock';

/** Runs under Node's Intl and again under the polyfills that the phone loads. */
export function describeWallClock() {
  it.each([
    ['20:00 on the day that DST starts', '2027-03-14', 1200, '2027-03-15T00:00:00Z'],
    ['a time in the DST gap forward', '2027-03-14', 150, '2027-03-14T07:30:00Z'],
    ['an ambiguous time to its first occurrence', '2027-11-07', 90, '2027-11-07T05:30:00Z'],
    ['20:00 on the day that DST ends', '2027-11-07', 1200, '2027-11-08T01:00:00Z'],
    ['00:00 to the end of the day', '2027-01-10', 0, '2027-01-11T05:00:00Z'],
  ])('resolves %s in New York', (_name, dayKey, lockTimeMinutes, expected) => {
    expect(computeLockAt(dayKey, lockTimeMinutes, 'America/New_York')).toBe(Date.parse(expected));
  });

  it('takes the dayKey from the local date', () => {
    const timestamp = Date.parse('2027-01-11T03:30:00Z');

    expect(getLocalDayKey(timestamp, 'America/Los_Angeles')).toBe('2027-01-10');
  });

  it.each([
    ['Asia/Kolkata', 330],
    ['Asia/Calcutta', 330],
    ['Asia/Kathmandu', 345],
    ['America/St_Johns', -210],
    ['Pacific/Kiritimati', 840],
    ['US/Eastern', -300],
    ['Europe/London', 0],
    ['GMT', 0],
    ['UTC', 0],
  ])('reads the offset of %s', (timeZone, expected) => {
    expect(getUtcOffsetMinutes(Date.parse('2027-01-10T12:00:00Z'), timeZone) + 0).toBe(expected);
  });

  it('rejects an unknown time zone', () => {
    expect(() => getUtcOffsetMinutes(0, 'Mars/Olympus')).toThrow(
      expect.objectContaining({ code: 'INVALID_TIME_ZONE' }),
    );
  });
}
