import { once } from 'node:events';
import { request as sendHttpRequest } from 'node:http';
import { describe, expect, it, vi } from 'vitest';
import {
  holdNextModelCall,
  readFailure,
  startTestApi,
} from '../../../../../dev/api/start-test-api';
import { ModelQueue } from './model-queue';

const SINGLE_SLOT = { MODEL_CONCURRENCY: '1', MODEL_QUEUE_SIZE: '0' };

async function startApiWithFullQueue() {
  const api = await startTestApi(SINGLE_SLOT);
  const heldCall = holdNextModelCall(api.model);
  const firstScan = api.postScan();
  firstScan.catch(() => {}); // The cleanup disconnects it unless the test lets it finish.
  return { api, firstScan, modelCall: await heldCall };
}

/** Sends the start of a photo and never the rest. */
function startUnfinishedUpload(api) {
  const upload = sendHttpRequest(`${api.url}/analyse`, {
    method: 'POST',
    headers: { 'Content-Type': 'multipart/form-data; boundary=end', Expect: '100-continue' },
  });
  upload.on('error', () => {});
  upload.write('--end\r\nContent-Disposition: form-data; name="photos"; filename="a"\r\n\r\nabc');
  return upload;
}

function waitUntilStatus(api, status) {
  return vi.waitFor(async () => expect((await api.postScan()).status).toBe(status), 10_000);
}

describe('the model queue', () => {
  it('answers server_busy with Retry-After when it is full', async () => {
    const { api } = await startApiWithFullQueue();

    const response = await api.postRecipes();

    expect(await readFailure(response)).toBe('503 server_busy');
    expect(response.headers.get('Retry-After')).toBe('10');
  });

  it('rejects an upload without waiting for its body when it is full', async () => {
    const { api } = await startApiWithFullQueue();

    const [response] = await once(startUnfinishedUpload(api), 'response');

    expect(response.statusCode).toBe(503);
  });

  it('accepts requests again when a call finishes', async () => {
    const { api, firstScan, modelCall } = await startApiWithFullQueue();
    await api.postScan();

    modelCall.sendFixtures();
    await firstScan;

    expect((await api.postScan()).status).toBe(200);
  });

  it('releases the slot of a client that disconnects during its upload', async () => {
    const api = await startTestApi({ ...SINGLE_SLOT, RATE_LIMIT_PER_MINUTE: '1000' });
    const upload = startUnfinishedUpload(api);
    await once(upload, 'continue');
    await waitUntilStatus(api, 503);

    upload.destroy();

    await waitUntilStatus(api, 200);
  });

  it('runs at most MODEL_CONCURRENCY calls at a time', async () => {
    const queue = new ModelQueue({ MODEL_CONCURRENCY: 2, MODEL_QUEUE_SIZE: 1 });
    const hangingCall = vi.fn(() => new Promise(() => {}));

    for (let callIndex = 0; callIndex < 3; callIndex += 1) queue.scheduleCall(hangingCall);
    await new Promise(setImmediate);

    expect(hangingCall).toHaveBeenCalledTimes(2);
  });
});
