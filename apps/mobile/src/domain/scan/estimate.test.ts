import { findCatalogEntry } from '@crisper/shared';
import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createReviewItem } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_DATE, TEST_TIME, TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { countDaysBetween } from '../dates';
import { getEstimate, getRescannedExpiry } from './estimate';

describe('getEstimate', () => {
  it('counts the days from the scan date', () => {
    expect(getEstimate(createReviewItem({ daysLeft: 3 }), '2027-01-10').expiry).toBe('2027-01-13');
  });

  it.each(['Chicken', 'Organic chicken thighs'])('caps the days after a rename to %s', (name) => {
    const reviewItem = createReviewItem({ name: 'Mushrooms', daysLeft: 9 }, { name });

    expect(getEstimate(reviewItem, TEST_DATE)).toMatchObject({ category: 'meat', daysLeft: 2 });
  });

  it('keeps a tub of leftovers in its category after a rename', () => {
    const reviewItem = createReviewItem({ name: 'Leftover stew' }, { name: 'Carrots' });

    expect(getEstimate(reviewItem, TEST_DATE).category).toBe('leftovers');
  });

  it("keeps the model's category after a rename to an unknown food", () => {
    const reviewItem = createReviewItem({ name: 'Spinach' }, { name: 'Gai lan' });

    expect(getEstimate(reviewItem, TEST_DATE).category).toBe('produce');
  });

  it.each([
    ['Chicken', 2],
    ['Leftover surprise', 3],
    ['Zzyzx', 7],
  ])('gives %s, added by hand, %i days', (name, expectedDays) => {
    const reviewItem = createReviewItem({ name }, { detection: null });

    expect(getEstimate(reviewItem, TEST_DATE).daysLeft).toBe(expectedDays);
  });
});

describe('getRescannedExpiry', () => {
  function getRescannedDays(itemFields, detectedDays, storageArea = 'fridge') {
    const item = createFoodItem(itemFields);
    const reviewItem = createReviewItem({ name: item.name, daysLeft: detectedDays });
    const estimate = getEstimate(reviewItem, TEST_DATE);
    const expiry = getRescannedExpiry(item, estimate, storageArea, TEST_TIME_ZONE);
    return countDaysBetween(TEST_DATE, expiry);
  }

  function getButterSeenAt(catalogDaysLeft) {
    const ageInDays = findCatalogEntry('Butter').refrigeratedDays - catalogDaysLeft;
    return TEST_TIME - ageInDays * DAY_MS;
  }

  it('takes an earlier expiry', () => {
    expect(getRescannedDays({ name: 'Milk', daysLeft: 5 }, 2)).toBe(2);
  });

  it('keeps the earlier expiry of sealed milk', () => {
    expect(getRescannedDays({ name: 'Milk', daysLeft: 2 }, 6)).toBe(2);
  });

  it('takes a later expiry for produce in its own area', () => {
    expect(getRescannedDays({ name: 'Spinach', daysLeft: 1 }, 4)).toBe(4);
  });

  it('keeps the earlier expiry for produce that is seen in another area', () => {
    expect(getRescannedDays({ name: 'Spinach', daysLeft: 1 }, 4, 'produce_drawer')).toBe(1);
  });

  it('takes a later expiry for a food that keeps longer than the model can say', () => {
    expect(getRescannedDays({ name: 'Butter', daysLeft: 10 }, 30)).toBe(30);
  });

  it("extends such a food only to first seen plus the catalog's duration", () => {
    const butter = { name: 'Butter', daysLeft: 5, firstSeenAt: getButterSeenAt(12) };

    expect(getRescannedDays(butter, 30)).toBe(12);
  });

  it("does not shorten such a food that is past the catalog's duration", () => {
    const butter = { name: 'Butter', daysLeft: 5, firstSeenAt: getButterSeenAt(-3) };

    expect(getRescannedDays(butter, 30)).toBe(5);
  });

  it.each([1, 9])('keeps a date that the user set against an estimate of %i days', (days) => {
    expect(getRescannedDays({ name: 'Spinach', daysLeft: 5, userEdited: true }, days)).toBe(5);
  });
});
