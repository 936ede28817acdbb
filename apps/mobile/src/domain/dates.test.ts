import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addCalendarDays,
  countDaysBetween,
  getStartOfDay,
  toLocalDate,
  toTimestamp,
} from './dates';

const TIME_ZONES = [
  'America/Los_Angeles',
  'America/Santiago',
  'Europe/London',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];

describe('toLocalDate', () => {
  it.each([
    ['America/Los_Angeles', '2027-10-02T03:00:00Z', '2027-10-01'],
    ['Pacific/Auckland', '2027-10-01T12:00:00Z', '2027-10-02'],
    ['Europe/London', '2027-01-10T00:00:00Z', '2027-01-10'],
  ])('reads the date in %s at %s', (timeZone, instant, expectedDate) => {
    expect(toLocalDate(Date.parse(instant), timeZone)).toBe(expectedDate);
  });
});

describe('toTimestamp', () => {
  it.each([
    ['on the day that daylight saving starts', '2027-03-14', '18:00', '2027-03-14T22:00:00.000Z'],
    ['moving a skipped time forward', '2027-03-14', '02:30', '2027-03-14T07:30:00.000Z'],
    ['taking the first of a repeated time', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
  ])('converts a New York time, %s', (_, date, time, expectedInstant) => {
    const timestamp = toTimestamp(date, time, 'America/New_York');

    expect(new Date(timestamp).toISOString()).toBe(expectedInstant);
  });
});

describe('getStartOfDay', () => {
  it('returns the first millisecond of the date in any zone', () => {
    const property = fc.property(fc.nat(730), fc.constantFrom(...TIME_ZONES), (offset, zone) => {
      const date = addCalendarDays('2027-01-01', offset);

      const start = getStartOfDay(date, zone);

      expect([toLocalDate(start - 1, zone), toLocalDate(start, zone)]).toEqual([
        addCalendarDays(date, -1),
        date,
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});

describe('calendar arithmetic', () => {
  it('adds days across the end of a leap February', () => {
    expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
  });

  it('counts backwards as a negative number', () => {
    expect(countDaysBetween('2027-01-02', '2026-12-31')).toBe(-2);
  });
});
