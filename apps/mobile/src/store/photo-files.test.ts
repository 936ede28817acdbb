import { expect, it } from 'vitest';
import { createFoodItem } from '../../../../dev/fixtures/records';
import { createScan } from '../../../../dev/fixtures/scans';
import { DAY_MS, TEST_TIME } from '../../../../dev/fixtures/time';
import { createTestContext } from '../../../../dev/testing/create-test-context';
import { createAppContext } from './create-app-context';
import { deleteExpiredCrops } from './photo-files';

async function createContextWithFiles(records, paths) {
  const context = await createTestContext(records);
  for (const path of paths) context.services.photoStorage.files.set(path, '');
  return context;
}

function createUsedItem(photoCropPath, dayCount) {
  return createFoodItem({
    photoCropPath,
    status: 'used',
    resolvedAt: TEST_TIME - dayCount * DAY_MS,
  });
}

it('deletes a crop once its item has been resolved for more than 30 days', async () => {
  const context = await createContextWithFiles(
    { foodItems: [createUsedItem('old.jpg', 31), createUsedItem('recent.jpg', 30)] },
    ['old.jpg', 'recent.jpg'],
  );

  await deleteExpiredCrops(context);

  expect(await context.services.photoStorage.listPaths()).toEqual(['recent.jpg']);
});

it('deletes at launch only the files that no record refers to', async () => {
  const { services } = await createContextWithFiles(
    {
      foodItems: [createFoodItem({ photoCropPath: 'crop.jpg' })],
      scans: [createScan({ status: 'pending', photoPaths: ['photo.jpg'] })],
    },
    ['crop.jpg', 'photo.jpg', 'orphan.jpg'],
  );

  await createAppContext(services);

  expect(await services.photoStorage.listPaths()).toEqual(['crop.jpg', 'photo.jpg']);
});
