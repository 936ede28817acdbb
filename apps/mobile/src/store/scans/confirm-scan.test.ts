import { describe, expect, it, vi } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createDetectedItem, createScan } from '../../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../../dev/fixtures/time';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { injectFailure } from '../../../../../dev/testing/inject-failure';
import { findItem, listObservations } from '../../database/repositories/items';
import * as schema from '../../database/schema';
import { collectCropPaths, listScanFilePaths } from '../../domain/scan/scan';
import { createAppContext } from '../create-app-context';
import { resolveItems } from '../items';
import { undoNotice } from '../notices';
import { analyseScan } from './analyse-scan';
import { confirmScan } from './confirm-scan';
import { addReviewItem, decideUnseenItem, removeReviewItem, updateReviewItem } from './corrections';
import { addScanPhoto } from './scan-photos';

const boundingBox = { x: 0.1, y: 0.2, width: 0.3, height: 0.3 };

async function photograph(context, detections) {
  const id = context.services.createId();
  context.services.apiClient.replies.items = detections.map(createDetectedItem);
  await addScanPhoto(context, { id, storageArea: 'fridge' }, 'file:///cache/capture.jpg');
  return id;
}

async function analyse(context, detections) {
  const scanId = await photograph(context, detections);
  await analyseScan(context, scanId);
  return scanId;
}

async function scanAndConfirm(context, detections) {
  await confirmScan(context, await analyse(context, detections));
}

function getItems(context) {
  return context.store.getState().activeItems;
}

function getReviewItems(context) {
  return context.store.getState().unconfirmedScans[0].reviewItems;
}

function countRows(context) {
  return context.database.read(async (connection) => {
    const rowCounts = {};
    for (const [name, table] of Object.entries(schema)) {
      rowCounts[name] = (await connection.select().from(table)).length;
    }
    return rowCounts;
  });
}

describe('confirmScan', () => {
  it('counts the days of a late upload from the photo', async () => {
    const context = await createTestContext();
    const scanId = await photograph(context, [{ daysLeft: 3 }]);
    context.services.clock.advanceDays(2);

    await analyseScan(context, scanId);
    await confirmScan(context, scanId);

    expect(getItems(context)[0].estimatedExpiry).toBe('2027-01-13');
  });

  it("takes the scan date in the phone's zone", async () => {
    const context = await createTestContext();
    context.services.clock.timeZone = 'America/Los_Angeles';
    context.services.clock.now = Date.parse('2027-10-02T03:00:00Z');

    await scanAndConfirm(context, [{ daysLeft: 1 }]);

    expect(getItems(context)[0].estimatedExpiry).toBe('2027-10-02');
  });

  it('keeps two packs apart, over a rescan too', async () => {
    const context = await createTestContext();
    const packs = [7, 1].map((daysLeft) => ({ name: 'Milk', daysLeft }));

    await scanAndConfirm(context, packs);
    await scanAndConfirm(context, packs);

    const expiries = getItems(context).map((item) => item.estimatedExpiry);
    expect(expiries.sort()).toEqual(['2027-01-11', '2027-01-17']);
  });

  it.each([
    ['plurals', ['banana', 'cookie'], ['Bananas', 'Cookies']],
    ['other scripts', ['Öl', 'Молоко', '豆腐'], ['öl', 'молоко', '豆腐']],
  ])('keeps one item for each food with %s', async (_title, firstNames, secondNames) => {
    const context = await createTestContext();

    for (const names of [firstNames, secondNames]) {
      await scanAndConfirm(
        context,
        names.map((name) => ({ name })),
      );
    }

    expect(getItems(context).map((item) => item.name)).toEqual(firstNames);
  });

  it('records an observation for each scan of an item', async () => {
    const context = await createTestContext();
    await scanAndConfirm(context, [{ score: 80 }]);
    context.services.clock.advanceDays(1);

    await scanAndConfirm(context, [{ score: 55 }]);

    const [{ id }] = getItems(context);
    const observations = await context.database.read((connection) =>
      listObservations(connection, id),
    );
    expect(observations.map(({ score }) => score)).toEqual([80, 55]);
  });

  it('keeps only the newest crop, and no full photo', async () => {
    const context = await createTestContext();
    await scanAndConfirm(context, [{ boundingBox }]);
    const scanId = await analyse(context, [{ boundingBox }]);
    const newCropPaths = collectCropPaths(getReviewItems(context));

    await confirmScan(context, scanId);

    expect(await context.services.photoStorage.listPaths()).toEqual(newCropPaths);
    expect(collectCropPaths(getItems(context))).toEqual(newCropPaths);
  });

  it('deletes the originals in the cache', async () => {
    const context = await createTestContext();
    const clearCaches = vi.spyOn(context.services.photoStorage, 'clearCaches');

    await scanAndConfirm(context, [{}]);

    expect(clearCaches).toHaveBeenCalled();
  });

  it('does not bring back an item that was used after the photos', async () => {
    const spinach = createFoodItem();
    const context = await createTestContext({ foodItems: [spinach] });
    const scanId = await analyse(context, [{ name: 'Spinach' }]);
    context.services.clock.advanceDays(1);
    await resolveItems(context, [spinach.id], 'used');

    await confirmScan(context, scanId);

    expect(getItems(context)).toEqual([]);
  });

  it('says when the personality is unlocked', async () => {
    const context = await createTestContext({
      scans: Array.from({ length: 14 }, () => createScan()),
    });

    await scanAndConfirm(context, [{}]);

    expect(context.store.getState().notice.message).toMatch('Fridge Personality');
  });

  it('applies a double tap once', async () => {
    const context = await createTestContext();
    const scanId = await analyse(context, [{}]);

    await Promise.all([confirmScan(context, scanId), confirmScan(context, scanId)]);

    expect(await countRows(context)).toMatchObject({ foodItems: 1, itemObservations: 1 });
  });
});

describe('corrections', () => {
  it('survive a restart', async () => {
    const context = await createTestContext();
    const scanId = await analyse(context, [{}]);
    const changes = { name: 'Kale', editedExpiry: '2027-02-01' };
    await updateReviewItem(context, scanId, getReviewItems(context)[0].id, changes);

    const restartedContext = await createAppContext(context.services);
    await confirmScan(restartedContext, scanId);

    expect(getItems(restartedContext)).toMatchObject([
      { name: 'Kale', estimatedExpiry: '2027-02-01', userEdited: true },
    ]);
  });

  it('add an item by hand once, with no score', async () => {
    const context = await createTestContext();
    const scanId = await analyse(context, [{}]);
    const fields = { id: 'added', name: 'Chicken', editedExpiry: null };

    await addReviewItem(context, scanId, fields);
    await addReviewItem(context, scanId, fields);
    await confirmScan(context, scanId);

    expect(getItems(context).filter(({ name }) => name === 'Chicken')).toMatchObject([
      { freshnessScore: null, estimatedExpiry: '2027-01-12' },
    ]);
  });

  it('put a removed row back at its index on Undo', async () => {
    const context = await createTestContext();
    const scanId = await analyse(context, [{ name: 'Kale' }, { name: 'Milk' }, { name: 'Eggs' }]);
    const reviewItems = getReviewItems(context);
    await removeReviewItem(context, scanId, reviewItems[1].id);

    await undoNotice(context);

    expect(getReviewItems(context)).toEqual(reviewItems);
  });

  it.each([
    ['keep', 'active'],
    ['used', 'used'],
    ['discarded', 'discarded'],
  ])('leave an unseen item with the decision "%s" %s', async (decision, expectedStatus) => {
    const milk = createFoodItem({ name: 'Milk' });
    const context = await createTestContext({ foodItems: [milk] });
    const scanId = await analyse(context, [{}]);

    await decideUnseenItem(context, scanId, milk.id, decision);
    await confirmScan(context, scanId);

    const item = await context.database.read((connection) => findItem(connection, milk.id));
    expect(item.status).toBe(expectedStatus);
  });

  it('ignore a decision for an item that a rename has since matched', async () => {
    const milk = createFoodItem({ name: 'Milk' });
    const context = await createTestContext({ foodItems: [milk] });
    const scanId = await analyse(context, [{ name: 'Cream' }]);
    await decideUnseenItem(context, scanId, milk.id, 'discarded');

    await updateReviewItem(context, scanId, getReviewItems(context)[0].id, { name: 'Milk' });
    await confirmScan(context, scanId);

    expect(getItems(context)).toMatchObject([{ id: milk.id }]);
  });
});

describe('a failure at each write and file operation of confirmScan', () => {
  /** A match with a new crop, a new item, a used item and the 15th scan: every kind of write. */
  async function prepareConfirmation() {
    const scans = Array.from({ length: 13 }, () => createScan({ takenAt: TEST_TIME - DAY_MS }));
    const context = await createTestContext({ scans });
    await scanAndConfirm(context, [{ boundingBox }, { name: 'Milk', boundingBox }]);
    context.services.clock.advanceDays(1);
    const scanId = await analyse(context, [
      { score: 20, boundingBox },
      { name: 'Eggs', boundingBox },
    ]);
    const milk = getItems(context).find(({ name }) => name === 'Milk');
    await decideUnseenItem(context, scanId, milk.id, 'used');
    return { context, scanId };
  }

  async function summarizeAfterRestart(services) {
    const context = await createAppContext(services);
    const { activeItems, unconfirmedScans } = context.store.getState();
    const paths = [
      ...collectCropPaths(activeItems),
      ...unconfirmedScans.flatMap(listScanFilePaths),
    ];
    return {
      rowCounts: await countRows(context),
      items: activeItems.map(({ name, freshnessScore }) => `${name} ${freshnessScore}`).sort(),
      unconfirmedScanCount: unconfirmedScans.length,
      fileCount: services.photoStorage.files.size,
      missingPaths: paths.filter((path) => !services.photoStorage.files.has(path)),
    };
  }

  it('leaves the old state or the new one, with every crop', async () => {
    const reference = await prepareConfirmation();
    const oldState = await summarizeAfterRestart(reference.context.services);
    await confirmScan(reference.context, reference.scanId);
    const newState = await summarizeAfterRestart(reference.context.services);
    expect([...oldState.missingPaths, ...newState.missingPaths]).toEqual([]);

    for (let operationIndex = 0, wasTriggered = true; wasTriggered; operationIndex += 1) {
      const { context, scanId } = await prepareConfirmation();
      const failure = injectFailure(context.services, operationIndex);

      const expectedState = await confirmScan(context, scanId).then(
        () => newState,
        () => oldState,
      );

      failure.remove();
      wasTriggered = failure.wasTriggered;
      expect(await summarizeAfterRestart(context.services)).toEqual(expectedState);
    }
  });
});
