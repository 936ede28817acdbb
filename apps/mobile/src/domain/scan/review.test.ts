import { describe, expect, it } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createAnalysedScan, createReviewItem } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME, TEST_TIME_ZONE } from '../../../../../dev/fixtures/time';
import { createMoment } from '../dates';
import { buildScanReview } from './review';

const YESTERDAY = TEST_TIME - DAY_MS;
const AFTER_SCAN = TEST_TIME + 60_000;

function createOldItem(fields) {
  return createFoodItem({ firstSeenAt: YESTERDAY, ...fields });
}

function buildReview(reviewItems, items, checkOffTimes = new Map()) {
  const moment = createMoment(AFTER_SCAN, TEST_TIME_ZONE);
  return buildScanReview(createAnalysedScan(reviewItems), { items, checkOffTimes }, moment);
}

describe('matching', () => {
  it.each([
    ['banana', 'Bananas'],
    ['cookie', 'Cookies'],
    ['Courgette', 'zucchini'],
    ['Öl', 'öl'],
    ['Молоко', 'молоко'],
    ['豆腐', '豆腐'],
  ])('matches the item %s to the detection %s', (itemName, detectedName) => {
    const item = createOldItem({ name: itemName });

    const { rows } = buildReview([createReviewItem({ name: detectedName })], [item]);

    expect(rows[0].result.id).toBe(item.id);
  });

  it('does not match milk to oat milk', () => {
    const milk = createOldItem({ name: 'Milk' });

    const { rows } = buildReview([createReviewItem({ name: 'Oat milk' })], [milk]);

    expect(rows[0].match).toBeUndefined();
  });

  it('matches the detection with the nearest expiry, and makes the other a new item', () => {
    const milk = createOldItem({ name: 'Milk', daysLeft: 6 });
    const detections = [1, 7].map((daysLeft) => createReviewItem({ name: 'Milk', daysLeft }));

    const { rows } = buildReview(detections, [milk]);

    expect(rows.map(({ match }) => match?.item)).toEqual([undefined, milk]);
  });

  it('prefers an item of the scanned area to one with a nearer expiry', () => {
    const drawerItem = createOldItem({ daysLeft: 3, storageArea: 'produce_drawer' });
    const fridgeItem = createOldItem({ daysLeft: 9 });

    const { rows } = buildReview([createReviewItem({ daysLeft: 3 })], [drawerItem, fridgeItem]);

    expect(rows[0].match.item).toBe(fridgeItem);
  });

  it('moves an item to the area where it is seen', () => {
    const drawerItem = createOldItem({ storageArea: 'produce_drawer' });

    const { rows } = buildReview([createReviewItem()], [drawerItem]);

    expect(rows[0].result).toMatchObject({ id: drawerItem.id, storageArea: 'fridge' });
  });

  it('matches again after a rename', () => {
    const kale = createOldItem({ name: 'Kale' });

    const { rows } = buildReview([createReviewItem({}, { name: 'Kale' })], [createOldItem(), kale]);

    expect(rows[0].match.item).toBe(kale);
  });

  it('does not match an item that was frozen before the photos', () => {
    const { rows } = buildReview([createReviewItem()], [createOldItem({ frozenAt: YESTERDAY })]);

    expect(rows[0].match).toBeUndefined();
  });

  it('leaves the score and expiry of an item that is matched by one added by hand', () => {
    const item = createOldItem({ daysLeft: 20, freshnessScore: 81 });

    const { rows } = buildReview([createReviewItem({}, { detection: null })], [item]);

    expect(rows[0].result).toMatchObject({ freshnessScore: 81, estimatedExpiry: '2027-01-30' });
  });

  it('lists a match to an item past its estimate first', () => {
    const milk = createOldItem({ name: 'Milk', daysLeft: -1 });

    const { rows } = buildReview([createReviewItem(), createReviewItem({ name: 'Milk' })], [milk]);

    expect(rows[0].match).toMatchObject({ item: milk, isPastEstimate: true });
  });
});

describe('same one or new one', () => {
  it.each([
    ['after', YESTERDAY + 1, false],
    ['before', YESTERDAY - 1, true],
  ])('follows a check-off %s the last sighting', (_title, checkOffTime, expectedIsSame) => {
    const item = createOldItem();
    const checkOffTimes = new Map([[item.normalizedName, checkOffTime]]);

    const { rows } = buildReview([createReviewItem()], [item], checkOffTimes);

    expect(rows[0].match.isSame).toBe(expectedIsSame);
  });

  it.each([
    ['one stored pack', [2]],
    ['two stored packs', [2, 5]],
  ])('takes one of two packs as the purchase, with %s', (_title, storedDays) => {
    const items = storedDays.map((daysLeft) => createOldItem({ name: 'Milk', daysLeft }));
    const detections = [2, 7].map((daysLeft) => createReviewItem({ name: 'Milk', daysLeft }));

    const { rows } = buildReview(detections, items, new Map([['milk', TEST_TIME]]));

    expect(rows.map(({ result }) => result.id)).toEqual([items[0].id, detections[1].id]);
  });

  it('moves the old item to the unseen rows for a new one', () => {
    const item = createOldItem({ storageArea: 'produce_drawer' });
    const matchChoice = { itemId: item.id, isSame: false };

    const { unseenRows } = buildReview([createReviewItem({}, { matchChoice })], [item]);

    expect(unseenRows).toEqual([{ item, decision: 'keep' }]);
  });

  it('ignores a choice that was made for another item', () => {
    const matchChoice = { itemId: 'another-item', isSame: false };

    const { rows } = buildReview([createReviewItem({}, { matchChoice })], [createOldItem()]);

    expect(rows[0].match.isSame).toBe(true);
  });
});

describe('a date that the user set', () => {
  it.each([
    [2, true],
    [8, false],
  ])('offers an estimate of %i days against 5: %s', (daysLeft, expectedOffer) => {
    const item = createOldItem({ daysLeft: 5, userEdited: true });

    const { rows } = buildReview([createReviewItem({ daysLeft })], [item]);

    expect(rows[0].offersEstimate).toBe(expectedOffer);
  });

  it('outranks the rules for a rescan when it is set in the review', () => {
    const milk = createOldItem({ name: 'Milk', daysLeft: 2 });
    const reviewItem = createReviewItem({ name: 'Milk' }, { editedExpiry: '2027-01-20' });

    const { rows } = buildReview([reviewItem], [milk]);

    expect(rows[0].result).toMatchObject({ estimatedExpiry: '2027-01-20', userEdited: true });
  });
});

describe('a late scan', () => {
  it.each([
    ['seen by a newer scan', { lastSeenAt: AFTER_SCAN }],
    ['used', { status: 'used', resolvedAt: AFTER_SCAN }],
    ['frozen', { frozenAt: AFTER_SCAN }],
  ])('leaves an item alone that was %s after the photos', (_title, fields) => {
    const item = createOldItem(fields);

    const { rows } = buildReview([createReviewItem({ daysLeft: 1 })], [item]);

    expect(rows[0].result).toEqual(item);
  });

  it('matches the item that was there, not its replacement', () => {
    const usedItem = createOldItem({ daysLeft: 0, status: 'used', resolvedAt: AFTER_SCAN });
    const replacement = createFoodItem({ daysLeft: 3, firstSeenAt: AFTER_SCAN });

    const { rows } = buildReview([createReviewItem({ daysLeft: 3 })], [replacement, usedItem]);

    expect(rows[0].match.item).toBe(usedItem);
  });
});

describe('a scan after the clock was set back', () => {
  const WRONG_TIME = TEST_TIME + 30 * DAY_MS;

  it.each([
    ['used', { status: 'used', resolvedAt: WRONG_TIME }],
    ['frozen', { frozenAt: WRONG_TIME }],
  ])('does not match an item that was %s at the wrong time', (_title, fields) => {
    const { rows } = buildReview([createReviewItem()], [createOldItem(fields)]);

    expect(rows[0].match).toBeUndefined();
  });

  it('corrects the expiry of an item that was seen at the wrong time', () => {
    const item = createFoodItem({ firstSeenAt: WRONG_TIME, daysLeft: 33 });

    const { rows } = buildReview([createReviewItem({ daysLeft: 3 })], [item]);

    expect(rows[0].result).toMatchObject({ id: item.id, estimatedExpiry: '2027-01-13' });
  });
});

describe('unseen rows', () => {
  it('list an unmatched item of the area, to keep', () => {
    const item = createOldItem();

    expect(buildReview([], [item]).unseenRows).toEqual([{ item, decision: 'keep' }]);
  });

  it.each([
    ['of another area', { storageArea: 'produce_drawer' }],
    ['first seen after the photos', { firstSeenAt: AFTER_SCAN }],
    ['that a newer scan has seen', { lastSeenAt: AFTER_SCAN }],
    ['that is frozen', { frozenAt: YESTERDAY }],
    ['that is used', { status: 'used', resolvedAt: AFTER_SCAN }],
  ])('omit an item %s', (_title, fields) => {
    expect(buildReview([], [createOldItem(fields)]).unseenRows).toEqual([]);
  });
});
