import { describe, expect, it } from 'vitest';
import { createJpeg, createScanForm } from '../../../../../dev/api/photo-fixtures';
import { readFailure, recordModelCalls, startTestApi } from '../../../../../dev/api/start-test-api';
import {
  respondAfterReadingPhotos,
  respondWithFixtures,
  respondWithStatus,
  sendJson,
} from '../../../../../dev/model-server/responders';

describe('the vision check', () => {
  it.each([
    ['drops every photo', respondAfterReadingPhotos(0)],
    ['has room for only two photos', respondAfterReadingPhotos(2)],
    ['reports no token counts', (_request, response) => sendJson(response, 200, { choices: [] })],
  ])('refuses scans when the model %s', async (_title, responder) => {
    const api = await startTestApi({}, responder);

    const response = await api.postScan();

    expect(await readFailure(response)).toBe('503 model_unavailable');
  });

  it('logs the cause', async () => {
    const api = await startTestApi({}, respondAfterReadingPhotos(0));

    await api.postScan();

    expect(api.getLog()).toContain('The model ignores photos');
  });

  it('accepts scans once the model is repaired', async () => {
    const api = await startTestApi({}, respondAfterReadingPhotos(0));
    api.model.setResponder(respondWithFixtures);

    const response = await api.postScan();

    expect(response.status).toBe(200);
  });

  it('does not run again after it has passed', async () => {
    const api = await startTestApi();
    const modelCalls = recordModelCalls(api.model);

    await api.postScan();

    expect(modelCalls).toHaveLength(1);
  });

  it('refuses a text-only model that replaces the verified one between two scans', async () => {
    const api = await startTestApi();
    await api.postScan();
    api.model.setResponder(respondAfterReadingPhotos(0));

    const response = await api.postScan();

    expect(await readFailure(response)).toBe('503 model_unavailable');
  });

  it('accepts a scan whose item names could account for all of its tokens', async () => {
    const api = await startTestApi();
    const activeItemNames = JSON.stringify(Array(60).fill('a'.repeat(60)));
    const body = createScanForm([await createJpeg()], { activeItemNames });

    const response = await api.postScan({ body });

    expect(response.status).toBe(200);
  });

  it('refuses a text-only model that replaces the verified one after an outage', async () => {
    const api = await startTestApi();
    api.model.setResponder(respondWithStatus(503));
    await api.postScan();
    api.model.setResponder(respondAfterReadingPhotos(0));

    const response = await api.postScan();

    expect(await readFailure(response)).toBe('503 model_unavailable');
  });
});
