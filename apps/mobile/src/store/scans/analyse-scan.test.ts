import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFoodItem } from '../../../../../dev/fixtures/records';
import { createDetectedItem } from '../../../../../dev/fixtures/scans';
import { createTestContext } from '../../../../../dev/testing/create-test-context';
import { createAppContext } from '../create-app-context';
import { cancelRequest, REQUEST_TIMEOUT_MS } from '../requests';
import { analyseScan } from './analyse-scan';
import { removeScan } from './remove-scan';
import { addScanPhoto, importScanPhotos, removeScanPhoto } from './scan-photos';

const DRAFT = { id: 'scan', storageArea: 'fridge' } as const;
const BOXED_ITEM = createDetectedItem({ boundingBox: { x: 0.1, y: 0.2, width: 0.3, height: 0.3 } });

async function createContextWithPhoto(records) {
  const context = await createTestContext(records);
  await addScanPhoto(context, DRAFT, 'file:///cache/capture.jpg');
  return context;
}

function getScan(context) {
  return context.store.getState().unconfirmedScans[0];
}

afterEach(() => vi.useRealTimers());

describe('photos', () => {
  it('survive a restart as a pending scan', async () => {
    const { services } = await createContextWithPhoto();

    const scan = getScan(await createAppContext(services));

    expect(scan).toMatchObject({ status: 'pending', photoCount: 1 });
    expect(await services.photoStorage.listPaths()).toEqual(scan.photoPaths);
  });

  it('stop at three', async () => {
    const context = await createContextWithPhoto();
    context.services.photoPicker.pickPhotos = async () => ['a', 'b', 'c'];

    await importScanPhotos(context, DRAFT);

    expect(getScan(context).photoCount).toBe(3);
    expect(context.services.photoStorage.files.size).toBe(3);
  });

  it('leave no scan and no file when the last is removed', async () => {
    const context = await createContextWithPhoto();

    await removeScanPhoto(context, DRAFT.id, getScan(context).photoPaths[0]);

    expect(getScan(context)).toBeUndefined();
    expect(context.services.photoStorage.files.size).toBe(0);
  });

  it('clear an earlier failure when they change', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.replies.items = [];
    await analyseScan(context, DRAFT.id);

    await importScanPhotos(context, DRAFT);

    expect(getScan(context)).toMatchObject({ status: 'pending', errorMessage: null });
  });
});

describe('analyseScan', () => {
  it('sends each name once, those of the scanned area first and no frozen one', async () => {
    const foodItems = [
      createFoodItem({ name: 'Carrots', storageArea: 'produce_drawer' }),
      createFoodItem({ name: 'Peas', frozenAt: 1 }),
      createFoodItem({ name: 'Milk' }),
      createFoodItem({ name: 'Milk' }),
    ];
    const context = await createContextWithPhoto({ foodItems });
    const analysePhotos = vi.spyOn(context.services.apiClient, 'analysePhotos');

    await analyseScan(context, DRAFT.id);

    expect(analysePhotos.mock.calls[0][1].activeItemNames).toEqual(['Milk', 'Carrots']);
  });

  it('stores a crop for an item with a box', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.replies.items = [BOXED_ITEM];

    await analyseScan(context, DRAFT.id);

    const { photoCropPath } = getScan(context).reviewItems[0];
    expect(atob(context.services.photoStorage.files.get(photoCropPath))).toMatch('#crop-0.1-0.2');
  });

  it('keeps an item whose crop fails', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.replies.items = [BOXED_ITEM];
    context.services.imageEditor.cropPhoto = () => Promise.reject(new Error('Out of memory.'));

    await analyseScan(context, DRAFT.id);

    expect(getScan(context).reviewItems).toMatchObject([{ name: 'Spinach', photoCropPath: null }]);
  });

  it('reports nothing recognised when no item has a name', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.replies.items = [createDetectedItem({ name: ' ' })];

    await analyseScan(context, DRAFT.id);

    expect(getScan(context).errorMessage).toBe('Nothing recognised — try closer, better light');
  });

  it.each([
    ['offline', 'pending', /needs a connection/],
    ['rate_limited', 'failed', /try again in a minute/],
    ['busy', 'failed', /is busy/],
    ['unavailable', 'failed', /isn't available/],
    ['refused', 'failed', /couldn't be read/],
    ['malformed', 'failed', /try again/],
  ])('keeps the photos after "%s", as a %s scan with a reason', async (failure, status, words) => {
    const context = await createContextWithPhoto();
    context.services.apiClient.faults.failure = failure;

    await analyseScan(context, DRAFT.id);

    expect(getScan(context)).toMatchObject({ status, errorMessage: expect.stringMatching(words) });
    expect(await context.services.photoStorage.listPaths()).toEqual(getScan(context).photoPaths);
  });

  it('times out after 45 s', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.faults.delayMs = 60_000;
    vi.useFakeTimers();

    const outcome = analyseScan(context, DRAFT.id);
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toBe('timeout');
  });

  it('keeps the reply when the request is aborted during the crops', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.replies.items = [BOXED_ITEM, BOXED_ITEM];
    context.services.imageEditor.cropPhoto = async () => {
      cancelRequest(context, DRAFT.id);
      return 'file:///cache/crop.jpg';
    };

    await analyseScan(context, DRAFT.id);

    expect(getScan(context).reviewItems).toMatchObject([
      { photoCropPath: expect.any(String) },
      { photoCropPath: null },
    ]);
  });

  it('does not bring back a scan that is removed during its request', async () => {
    const context = await createContextWithPhoto();
    context.services.apiClient.faults.delayMs = 60_000;

    await Promise.all([analyseScan(context, DRAFT.id), removeScan(context, DRAFT.id)]);

    expect(getScan(context)).toBeUndefined();
  });

  it('leaves the review items alone on a second call', async () => {
    const context = await createContextWithPhoto();
    await analyseScan(context, DRAFT.id);
    const { reviewItems } = getScan(context);

    await analyseScan(context, DRAFT.id);

    expect(getScan(context).reviewItems).toEqual(reviewItems);
  });
});

it('removeScan deletes the photos and the crops', async () => {
  const context = await createContextWithPhoto();
  context.services.apiClient.replies.items = [BOXED_ITEM];
  await analyseScan(context, DRAFT.id);

  await removeScan(context, DRAFT.id);

  expect(context.services.photoStorage.files.size).toBe(0);
});
