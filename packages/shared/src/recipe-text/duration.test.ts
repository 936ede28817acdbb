import { describe, expect, it } from 'vitest';

import { findDuration, parseDurationSeconds } from '.';

describe('parseDurationSeconds', () => {
  it.each([
    ['Simmer for 20 minutes.', 1200],
    ['Blitz for 30 secs.', 30],
    ['BAKE 10MIN', 600],
    ['Roast for 1½ hours.', 5400],
    ['Roast for 1 1/2 hours.', 5400],
    ['Roast for 1.5 hrs.', 5400],
    ['Roast for 1 hour, 10 minutes.', 4200],
    ['Give it a 10-minute rest.', 600],
    ['Cook for 5 more minutes.', 300],
    ['Ferment for 3 days.', 259_200],
  ])('reads the number in "%s"', (stepText, expectedSeconds) => {
    expect(parseDurationSeconds(stepText)).toBe(expectedSeconds);
  });

  it.each([
    ['Bake for twenty-five minutes.', 1500],
    ['Chill for half an hour.', 1800],
    ['Chill for an hour and a half.', 5400],
    ['Braise for two and a half hours.', 9000],
    ['Stir for a minute or two.', 60],
    ['Wait a couple of minutes.', 120],
  ])('reads the words in "%s"', (stepText, expectedSeconds) => {
    expect(parseDurationSeconds(stepText)).toBe(expectedSeconds);
  });

  it.each([
    ['Bake for 35 to 40 minutes.', 2100],
    ['Fry for 2–3 mins.', 120],
    ['Boil for three or four minutes.', 180],
    ['Rest for between 5 and 10 minutes.', 300],
    ['Toast for 30 seconds to 1 minute.', 30],
    ['Braise for 1-1½ hours.', 3600],
  ])('takes the lower bound of "%s"', (stepText, expectedSeconds) => {
    expect(parseDurationSeconds(stepText)).toBe(expectedSeconds);
  });

  it.each(['Bake for 1 hour 15 minutes.', 'Bake for 1 hr and 15 mins.', 'Bake for 1h15.'])(
    'adds the hours and minutes of "%s"',
    (stepText) => {
      expect(parseDurationSeconds(stepText)).toBe(4500);
    },
  );

  it('takes the first of two durations', () => {
    expect(parseDurationSeconds('Bake for 1 hour, then rest for 10 minutes.')).toBe(3600);
  });

  it('prefers the length of the step to a stirring interval', () => {
    expect(parseDurationSeconds('Stirring every 5 minutes, cook for 30 minutes.')).toBe(1800);
  });

  it.each([
    'Heat the oven to 200°C.',
    'Add 2 minced cloves.',
    'Heat a second pan.',
    'Fry for a few minutes.',
    'Add 3 handfuls.',
  ])('finds no duration in "%s"', (stepText) => {
    expect(parseDurationSeconds(stepText)).toBeUndefined();
  });

  it.each([
    'Refrigerate within 2 hours.',
    'It keeps for 3 days.',
    'Freeze for up to 90 days.',
    'Use 2-day-old rice.',
  ])('starts no timer for the limit in "%s"', (stepText) => {
    expect(parseDurationSeconds(stepText)).toBeUndefined();
  });
});

describe('findDuration', () => {
  it.each([
    '35 to 40 minutes',
    '1½ hours',
    'half an hour',
    '1 hour 15 minutes',
    '30 seconds to 1 minute',
  ])('spans all of "%s"', (durationText) => {
    const stepText = `Bake at 180°C for ${durationText}, until golden.`;

    const duration = findDuration(stepText);

    expect(stepText.slice(duration?.startIndex, duration?.endIndex)).toBe(durationText);
  });
});
