import { expect, it, vi } from 'vitest';
import { createRecipe } from '../../../../../dev/fixtures/recipes';
import { createScan } from '../../../../../dev/fixtures/scans';
import { TEST_TIME } from '../../../../../dev/fixtures/time';
import { createStockedContext, loadUserData } from '../../../../../dev/testing/user-data';
import { createDefaultProfile } from '../../domain/profile';
import { reconcileAlerts } from '../alerts/reconcile-alerts';
import { startCooking } from '../cooking/session';
import { loadFlags } from '../flags';
import { addGroceryEntries } from '../grocery/add-entries';
import { resolveItems } from '../items';
import { deleteAllData } from './delete-all-data';
import { exportData } from './export-data';

/** The name is in items, a grocery entry, a recipe and a cooking session. */
async function createUsedContext(name) {
  const recipe = createRecipe({ title: `${name} soup`, usedItemNames: [name] });
  const itemNames = Array.from({ length: 200 }, (_, index) => `${name} ${index}`);
  const context = await createStockedContext(itemNames, { recipes: [recipe] });
  await addGroceryEntries(context, [{ name }]);
  await startCooking(context, recipe, 2);
  await reconcileAlerts(context);
  await resolveItems(context, [context.store.getState().activeItems[0].id], 'used');
  return context;
}

function readDatabaseFile({ services }) {
  return Buffer.from(services.databaseDriver.exportBytes()).toString('latin1');
}

it('leaves a default Profile and no other row', async () => {
  const context = await createUsedContext('Kohlrabi');

  await deleteAllData(context);

  const rows = Object.values(await loadUserData(context)).flat();
  expect(rows).toEqual([createDefaultProfile(expect.any(String), TEST_TIME)]);
});

it('has the item names in the database file before the deletion', async () => {
  const context = await createUsedContext('Kohlrabi');

  expect(readDatabaseFile(context)).toContain('Kohlrabi');
});

it('leaves no item name in the database file', async () => {
  const context = await createUsedContext('Kohlrabi');

  await deleteAllData(context);

  expect(readDatabaseFile(context)).not.toMatch(/kohlrabi/i);
});

it('deletes crops, the photos of unconfirmed scans and orphan files', async () => {
  const scan = createScan({ status: 'pending', photoPaths: ['photo.jpg'] });
  const context = await createStockedContext(['Kale'], { scans: [scan] });
  context.services.photoStorage.files.set('photo.jpg', 'AAAA').set('orphan.jpg', 'AAAA');

  await deleteAllData(context);

  expect(await context.services.photoStorage.listPaths()).toEqual([]);
});

it('clears the image caches', async () => {
  const context = await createStockedContext(['Kale']);
  const clearCaches = vi.spyOn(context.services.photoStorage, 'clearCaches');

  await deleteAllData(context);

  expect(clearCaches).toHaveBeenCalledOnce();
});

it("deletes the app's own copy of an export", async () => {
  const context = await createStockedContext(['Kale']);
  await exportData(context);

  await deleteAllData(context);

  expect(context.services.fileTransfer.sharedFile).toBeUndefined();
});

it('clears the device flags', async () => {
  const context = await createStockedContext(['Kale']);

  await deleteAllData(context);

  expect(await loadFlags(context.services.keyValueStorage)).toEqual([]);
});

it('leaves one Profile when it is called twice at once', async () => {
  const context = await createStockedContext(['Kale']);

  await Promise.all([deleteAllData(context), deleteAllData(context)]);

  expect((await loadUserData(context)).profiles).toHaveLength(1);
});
