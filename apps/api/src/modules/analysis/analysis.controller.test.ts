import { describe, expect, it } from 'vitest';
import {
  createJpeg,
  createJpegWithDeclaredEdge,
  createPlainImage,
  createScanForm,
} from '../../../../../dev/api/photo-fixtures';
import { readFailure, recordModelCalls, startTestApi } from '../../../../../dev/api/start-test-api';
import { respondWithReply } from '../../../../../dev/model-server/responders';

const JPEG = await createJpeg();
const PNG = await createPlainImage().png().toBuffer();
const APPLE = { name: 'apple', category: 'produce', score: 40, daysLeft: 2, reason: 'Soft spots' };

async function scanWithReply(items, environment = {}) {
  const api = await startTestApi(environment);
  api.model.setResponder(respondWithReply({ items }));
  const response = await api.postScan();
  return (await response.json()).items;
}

async function recordScan(photos, fields) {
  const api = await startTestApi();
  const modelCalls = recordModelCalls(api.model);
  await api.postScan({ body: createScanForm(photos, fields) });
  return modelCalls;
}

describe('POST /analyse', () => {
  it('returns the items that the model detects', async () => {
    expect(await scanWithReply([APPLE])).toEqual([APPLE]);
  });

  it('returns no items when the model sees no food', async () => {
    expect(await scanWithReply([])).toEqual([]);
  });

  it('clamps values that are out of range', async () => {
    const items = await scanWithReply([{ ...APPLE, score: 130, daysLeft: -4 }]);

    expect(items).toMatchObject([{ score: 100, daysLeft: 0 }]);
  });

  it.each([
    ['xyxy', { x: 0.1, y: 0.2, width: 0.3, height: 0.6 }],
    ['yxyx', { x: 0.2, y: 0.1, width: 0.6, height: 0.3 }],
  ])('converts a box in %s order to fractions', async (boxOrder, boundingBox) => {
    const replyItem = { ...APPLE, photoIndex: 0, box: [100, 200, 400, 800] };

    const items = await scanWithReply([replyItem], { MODEL_BOX_ORDER: boxOrder });

    expect(items).toEqual([{ ...APPLE, photoIndex: 0, boundingBox }]);
  });

  it.each([
    ['is inverted', { photoIndex: 0, box: [400, 200, 100, 800] }],
    ['is incomplete', { photoIndex: 0, box: [100, 200] }],
    ['is on a photo that was not sent', { photoIndex: 1, box: [100, 200, 400, 800] }],
  ])('keeps an item without its box when the box %s', async (_title, location) => {
    const items = await scanWithReply([{ ...APPLE, ...location }]);

    expect(items).toMatchObject([APPLE]);
    expect(items[0].boundingBox).toBeUndefined();
  });

  it('sends all photos in one model call', async () => {
    const modelCalls = await recordScan([JPEG, JPEG, JPEG]);

    expect(modelCalls.map((call) => call.photoUrls.length)).toEqual([3]);
  });

  it('sends the storage area and the active item names as data', async () => {
    const fields = { storageArea: 'produce_drawer', activeItemNames: '["Öl", "豆腐"]' };

    const [modelCall] = await recordScan([JPEG], fields);

    expect(JSON.parse(modelCall.userText)).toEqual({
      storageArea: 'produce_drawer',
      activeItemNames: ['Öl', '豆腐'],
    });
  });
});

describe('POST /analyse with a bad request', async () => {
  const createRequest = (photos, fields) => ({ body: createScanForm(photos, fields) });
  const truncatedForm = {
    headers: { 'Content-Type': 'multipart/form-data; boundary=end' },
    body: '--end\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\nabc',
  };
  const oversizedJpeg = Buffer.concat([JPEG, Buffer.alloc(8 * 1024 * 1024)]);
  const hugeDimensionsJpeg = await createJpegWithDeclaredEdge(60_000);

  it.each([
    ['no photo', '400 invalid_request', createRequest([], { storageArea: 'fridge' })],
    ['an empty photo', '400 invalid_request', createRequest([Buffer.alloc(0)])],
    ['a truncated header', '400 invalid_request', createRequest([JPEG.subarray(0, 20)])],
    ['a truncated image', '400 invalid_request', createRequest([JPEG, JPEG.subarray(0, -500)])],
    ['a one-pixel photo', '400 invalid_request', createRequest([await createJpeg(1, 1)])],
    ['four photos', '400 invalid_request', createRequest([JPEG, JPEG, JPEG, JPEG])],
    ['a truncated form', '400 invalid_request', truncatedForm],
    ['an unknown area', '400 invalid_request', createRequest([JPEG], { storageArea: 'shed' })],
    ['malformed names', '400 invalid_request', createRequest([JPEG], { activeItemNames: '["a' })],
    ['an oversized photo', '413 payload_too_large', createRequest([oversizedJpeg])],
    ['huge dimensions', '413 payload_too_large', createRequest([hugeDimensionsJpeg])],
    ['a PNG declared as JPEG', '415 unsupported_media_type', createRequest([PNG])],
    ['a body that is not multipart', '415 unsupported_media_type', { body: JPEG }],
  ])('answers %s with %s and serves the next request', async (_title, expectedFailure, request) => {
    // With a single slot, a slot that the bad request kept would fail the next request.
    const api = await startTestApi({ MODEL_CONCURRENCY: '1', MODEL_QUEUE_SIZE: '0' });

    const response = await api.postScan(request);

    expect(await readFailure(response)).toBe(expectedFailure);
    expect((await api.postScan()).status).toBe(200);
  });
});
