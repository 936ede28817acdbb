import { sanitizeDetectedItems } from '@crisper/shared';
import { addCalendarDays } from '../../apps/mobile/src/domain/dates';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { createPhotoPath } from '../../apps/mobile/src/store/photo-files';
import { DEMO_FRIDGE_ITEMS } from '../fixtures/demo-fridge';
import { createFoodItem, createObservation } from '../fixtures/records';
import { createScan } from '../fixtures/scans';
import { seedRecords } from '../fixtures/seed-records';
import { DAY_MS } from '../fixtures/time';
import { loadDemoPhotoUri } from './demo-photo';

export async function loadDemoData(context: AppContext): Promise<void> {
  const { clock, imageEditor, photoStorage } = context.services;
  const { now, today } = clock.getMoment();
  const photoUri = await loadDemoPhotoUri();
  const scans = [5, 3, 1].map((dayCount) => createScan({ takenAt: now - dayCount * DAY_MS }));
  const foodItems = [];
  for (const { name, score, daysLeft, reason, category, boundingBox } of sanitizeDetectedItems(
    DEMO_FRIDGE_ITEMS,
  )) {
    const photoCropPath = createPhotoPath(context);
    if (boundingBox)
      await photoStorage.saveFile(
        await imageEditor.cropPhoto(photoUri, boundingBox),
        photoCropPath,
      );
    foodItems.push(
      createFoodItem({
        name,
        category,
        reason,
        freshnessScore: score,
        photoCropPath,
        estimatedExpiry: addCalendarDays(today, daysLeft),
        firstSeenAt: now - 5 * DAY_MS,
        lastSeenAt: now - DAY_MS,
      }),
    );
  }
  const itemObservations = foodItems.flatMap((item) =>
    scans.map((scan, index) =>
      createObservation({
        itemId: item.id,
        scanId: scan.id,
        observedAt: scan.takenAt,
        score: Math.round(98 - ((98 - (item.freshnessScore ?? 0)) * (index + 1) ** 2) / 9),
      }),
    ),
  );
  await seedRecords(context, { scans, foodItems, itemObservations });
}
