import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { TEST_DATE } from '../../../../../dev/fixtures/time';
import { createMoment } from '../dates';
import { getDaysLeft, getUrgencyGroup, sortByUrgency } from './expiry';

describe('getDaysLeft', () => {
  it('gives 1 day on a Los Angeles evening before the expiry date', () => {
    const { today } = createMoment(Date.parse('2027-10-01T20:00:00-07:00'), 'America/Los_Angeles');

    expect(getDaysLeft({ estimatedExpiry: '2027-10-02' }, today)).toBe(1);
  });

  it('stops at 0', () => {
    expect(getDaysLeft(createFoodItem({ daysLeft: -3 }), TEST_DATE)).toBe(0);
  });
});

describe('getUrgencyGroup', () => {
  it.each([
    [0, 'use_today'],
    [1, 'use_today'],
    [2, 'use_soon'],
    [3, 'use_soon'],
    [4, 'fresh'],
  ])('puts %i days in %s', (daysLeft, expectedGroup) => {
    expect(getUrgencyGroup(daysLeft)).toBe(expectedGroup);
  });
});

describe('sortByUrgency', () => {
  it('sorts by days left before score', () => {
    const later = createFoodItem({ daysLeft: 3, freshnessScore: 10 });
    const sooner = createFoodItem({ daysLeft: 2, freshnessScore: 90 });

    expect(sortByUrgency([later, sooner], TEST_DATE)).toEqual([sooner, later]);
  });

  it('breaks a tie by score, with an unscored item last', () => {
    const [unscored, high, low] = [null, 80, 30].map((freshnessScore) =>
      createFoodItem({ freshnessScore }),
    );

    expect(sortByUrgency([unscored, high, low], TEST_DATE)).toEqual([low, high, unscored]);
  });
});
