import fc from 'fast-check';
import { expect, it } from 'vitest';
import { arbitraryRecords } from '../../../../../dev/fixtures/arbitrary-records';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { exportFile, loadUserData } from '../../../../../dev/testing/user-data';
import { collectCropPaths } from '../../domain/scan/scan';
import { startDeviceSync } from '../alerts/device-sync';
import { deleteAllData } from './delete-all-data';
import { restoreData } from './restore-data';

const PARAMETERS = { seed: 20270110, numRuns: 60 };

async function createContext(records, cropBytes) {
  const context = await createTestContext(records);
  for (const path of collectCropPaths(records.foodItems)) {
    const content = Buffer.concat([cropBytes, Buffer.from(path)]);
    await context.services.photoStorage.writeBase64(path, content.toString('base64'));
  }
  return context;
}

/** The fakes use no timers, so the subscribers have finished before the next macrotask. */
function waitForSubscribers() {
  return new Promise((resolve) => setImmediate(resolve));
}

it('returns every record and crop after export, delete and restore', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryRecords, fc.uint8Array(), async (records, cropBytes) => {
      const context = await createContext(records, cropBytes);
      const expectedData = await loadUserData(context);

      const file = await exportFile(context);
      await deleteAllData(context);
      await restoreData(context, file);

      expect(await loadUserData(context)).toEqual(expectedData);
    }),
    PARAMETERS,
  );
});

it('schedules the same alerts again after export, delete and restore', async () => {
  let alertCount = 0;

  await fc.assert(
    fc.asyncProperty(arbitraryRecords, async (records) => {
      const context = await createTestContext(records);
      startDeviceSync(context);
      await waitForSubscribers();
      const expectedAlerts = context.services.notifier.pending;
      alertCount += expectedAlerts.length;

      const file = await exportFile(context);
      await deleteAllData(context);
      await waitForSubscribers();
      await restoreData(context, file);
      await waitForSubscribers();

      expect(context.services.notifier.pending).toEqual(expectedAlerts);
    }),
    PARAMETERS,
  );

  expect(alertCount).toBeGreaterThan(10);
});
