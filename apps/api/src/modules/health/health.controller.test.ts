import { describe, expect, it } from 'vitest';
import { readFailure, startTestApi } from '../../../../../dev/api/start-test-api';
import { respondAfterReadingPhotos } from '../../../../../dev/model-server/responders';

describe('GET /health', () => {
  it('succeeds while the model is down', async () => {
    const api = await startTestApi();
    await api.model.close();

    const response = await fetch(`${api.url}/health`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });
});

describe('GET /ready', () => {
  it('succeeds when the model reads photos', async () => {
    const api = await startTestApi();

    const response = await fetch(`${api.url}/ready`);

    expect(await response.json()).toEqual({ status: 'ok' });
  });

  it('fails when the model goes down after the vision check', async () => {
    const api = await startTestApi();
    await api.model.close();

    const response = await fetch(`${api.url}/ready`);

    expect(await readFailure(response)).toBe('503 model_unavailable');
  });

  it.each([
    ['ignores photos', {}, respondAfterReadingPhotos(0)],
    ['hangs', { MODEL_TIMEOUT_MS: '100' }, () => {}],
  ])('fails when the model %s', async (_title, environment, responder) => {
    const api = await startTestApi(environment, responder);

    const response = await fetch(`${api.url}/ready`);

    expect(await readFailure(response)).toBe('503 model_unavailable');
  });
});
