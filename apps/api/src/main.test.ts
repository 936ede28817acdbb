import { once } from 'node:events';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createJpeg, createScanForm } from '../../../dev/api/photo-fixtures';
import { buildApi, startBuiltApi } from '../../../dev/api/start-built-api';
import { holdNextModelCall } from '../../../dev/api/start-test-api';
import { startFakeModelServer } from '../../../dev/model-server/start-fake-model-server';

async function sendSigtermDuringScan() {
  const model = await startFakeModelServer();
  const api = await startBuiltApi(model.environment);
  onTestFinished(async () => {
    api.process.kill('SIGKILL');
    await model.close();
  });
  await fetch(`${api.url}/ready`);
  const heldCall = holdNextModelCall(model);
  const body = createScanForm([await createJpeg()]);
  const scan = fetch(`${api.url}/analyse`, { method: 'POST', body });
  const modelCall = await heldCall;

  const exit = once(api.process, 'exit');
  api.process.kill('SIGTERM');
  await vi.waitFor(() => expect(fetch(`${api.url}/health`)).rejects.toThrow(), 10_000);
  return { scan, modelCall, exit };
}

describe('the production bundle', () => {
  beforeAll(buildApi);

  it('exits with a message that names a missing setting', async () => {
    const start = startBuiltApi({ MODEL_NAME: 'vision' });

    await expect(start).rejects.toThrow(/code 1: .*MODEL_BASE_URL/);
  });

  it('finishes a request in flight after SIGTERM', async () => {
    const { scan, modelCall } = await sendSigtermDuringScan();

    modelCall.sendFixtures();

    expect((await scan).status).toBe(200);
  });

  it('exits after the last response although the client keeps its connection alive', async () => {
    const { modelCall, exit } = await sendSigtermDuringScan();

    modelCall.sendFixtures();

    expect(await exit).toEqual([0, null]);
  });
});
