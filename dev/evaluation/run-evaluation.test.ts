import { pino } from 'pino';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { parseSettings } from '../../apps/api/src/config/settings';
import { createJpeg } from '../api/photo-fixtures';
import { DEMO_FRIDGE_ITEMS } from '../fixtures/demo-fridge';
import { respondAfterReadingPhotos, respondWithMessage } from '../model-server/responders';
import {
  startFakeModelServer,
  type FakeModelServer,
} from '../model-server/start-fake-model-server';
import { RECIPE_REQUESTS } from './recipe-requests';
import { runEvaluation } from './run-evaluation';

let modelServer: FakeModelServer;

beforeEach(async () => {
  modelServer = await startFakeModelServer();
});

afterEach(() => modelServer.close());

async function evaluatePhoto({ environment = {}, onProgress = vi.fn() } = {}) {
  const photo = {
    file: 'a.jpg',
    jpeg: await createJpeg(),
    labels: { foods: [], isNonFood: false },
  };
  return runEvaluation([photo], {
    settings: parseSettings({ ...modelServer.environment, ...environment }),
    logger: pino({ level: 'silent' }),
    onProgress,
  });
}

describe('runEvaluation', () => {
  it("returns the model's items for each photo", async () => {
    const { scans } = await evaluatePhoto();

    expect(scans[0].body.items.map((item) => item.name)).toEqual(
      DEMO_FRIDGE_ITEMS.map((item) => item.name),
    );
  });

  it("gets recipes for every request, whatever the server's rate limit", async () => {
    const { recipeSets } = await evaluatePhoto({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });

    expect(recipeSets.map(({ body }) => body?.recipes.length)).toEqual(
      RECIPE_REQUESTS.map(() => 3),
    );
  });

  it('reports progress up to the request count', async () => {
    const onProgress = vi.fn();

    await evaluatePhoto({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(11, 11);
  });

  it('records failed requests and continues', async () => {
    modelServer.setResponder(respondWithMessage({ content: 'not JSON' }));

    const { scans, recipeSets } = await evaluatePhoto();

    expect([...scans, ...recipeSets].map(({ failure }) => failure)).toEqual(
      Array(11).fill(expect.stringContaining('invalid_model_reply')),
    );
  });

  it('refuses a model that ignores photos', async () => {
    modelServer.setResponder(respondAfterReadingPhotos(0));

    await expect(evaluatePhoto()).rejects.toThrow('MODEL_NAME "fake-model" is not ready');
  });
});
