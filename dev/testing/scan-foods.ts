import type { AppContext } from '../../apps/mobile/src/store/app-context';
import { analyseScan } from '../../apps/mobile/src/store/scans/analyse-scan';
import { confirmScan } from '../../apps/mobile/src/store/scans/confirm-scan';
import { addScanPhoto } from '../../apps/mobile/src/store/scans/scan-photos';
import type { FakeServices } from '../fakes/fake-services';
import { createDetectedItem } from '../fixtures/scans';

/** Photographs, analyses and confirms a scan of the fridge that shows `names`. */
export async function scanFoods(
  context: AppContext & { services: FakeServices },
  names: string[],
): Promise<void> {
  const scanId = context.services.createId();
  context.services.apiClient.replies.items = names.map((name) =>
    createDetectedItem({ name, daysLeft: 7 }),
  );
  await addScanPhoto(context, { id: scanId, storageArea: 'fridge' }, 'file:///cache/fridge.jpg');
  await analyseScan(context, scanId);
  await confirmScan(context, scanId);
}
