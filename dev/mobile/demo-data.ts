import type { BoundingBox } from '@crisper/shared';
import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { deleteAllData } from '../../apps/mobile/src/store/data/delete-all-data';
import { dismissNotice } from '../../apps/mobile/src/store/notices';
import { createPhotoPath } from '../../apps/mobile/src/store/photo-files';
import { DEMO_FRIDGE_ITEMS } from '../fixtures/demo-fridge';
import { createDemoHousehold } from '../fixtures/demo-household';
import { seedRecords } from '../fixtures/seed-records';
import { loadDemoPhotoUri } from './demo-photo';

async function saveDemoCrop(context: AppContext, box: BoundingBox): Promise<string> {
  const { imageEditor, photoStorage } = context.services;
  const path = createPhotoPath(context);
  await photoStorage.saveFile(await imageEditor.cropPhoto(await loadDemoPhotoUri(), box), path);
  return path;
}

/** Replaces all data with the demo household. */
export async function loadDemoData(context: AppContext): Promise<void> {
  if (context.store.getState().profile) await deleteAllData(context);
  const cropPathsByName = new Map<string, string>();
  for (const { name, boundingBox } of DEMO_FRIDGE_ITEMS) {
    if (boundingBox) cropPathsByName.set(name, await saveDemoCrop(context, boundingBox));
  }
  await seedRecords(
    context,
    createDemoHousehold(context.services.clock.getMoment(), cropPathsByName),
  );
  dismissNotice(context);
}
