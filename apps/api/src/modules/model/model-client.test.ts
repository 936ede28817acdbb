import { once } from 'node:events';
import { describe, expect, it, onTestFinished } from 'vitest';
import {
  holdNextModelCall,
  readFailure,
  startTestApi,
} from '../../../../../dev/api/start-test-api';
import {
  respondWithFixtures,
  respondWithMessage,
  respondWithReply,
  respondWithStatus,
  sendJson,
} from '../../../../../dev/model-server/responders';
import { startFakeModelServer } from '../../../../../dev/model-server/start-fake-model-server';

const JSON_HEADERS = { 'Content-Type': 'application/json' };

const MODEL_FAULTS = [
  ['hangs', '504 model_timeout', () => {}],
  [
    'stalls in the response body',
    '504 model_timeout',
    (_request, response) => response.writeHead(200, JSON_HEADERS).write('{"choices":'),
  ],
  ['drops the connection', '503 model_unavailable', (_request, response) => response.destroy()],
  ['fails', '503 model_unavailable', respondWithStatus(500)],
  ['is unknown to its server', '503 model_unavailable', respondWithStatus(404)],
  ['refuses', '422 model_refusal', respondWithMessage({ content: null, refusal: 'No.' })],
  ['is filtered', '422 model_refusal', respondWithMessage({ content: '' }, 'content_filter')],
  ['writes prose', '502 invalid_model_reply', respondWithMessage({ content: 'Here you are!' })],
  ['writes other JSON', '502 invalid_model_reply', respondWithReply({ items: 1, recipes: [] })],
  [
    'runs out of tokens',
    '502 invalid_model_reply',
    respondWithMessage({ content: '{"items":[]}' }, 'length'),
  ],
  [
    'sends no choices',
    '502 invalid_model_reply',
    (_request, response) => sendJson(response, 200, { choices: [] }),
  ],
  [
    'sends a body that is not JSON',
    '502 invalid_model_reply',
    (_request, response) => response.writeHead(200, JSON_HEADERS).end('<html>'),
  ],
];

describe.each(['postScan', 'postRecipes'])('model faults during %s', (method) => {
  it.each(MODEL_FAULTS)(
    'answers a model that %s with %s and serves the next request',
    async (_title, expectedFailure, responder) => {
      const api = await startTestApi({
        MODEL_TIMEOUT_MS: '2000',
        MODEL_CONCURRENCY: '1',
        MODEL_QUEUE_SIZE: '0',
      });
      api.model.setResponder(responder);

      const response = await api[method]();
      api.model.setResponder(respondWithFixtures);
      const nextResponse = await api[method]();

      expect(await readFailure(response)).toBe(expectedFailure);
      expect(nextResponse.status).toBe(200);
    },
  );

  it('answers model_unavailable while the model is down, and recovers after it', async () => {
    const api = await startTestApi();
    await api.model.close();

    const response = await api[method]();
    const model = await startFakeModelServer({ port: Number(new URL(api.model.baseUrl).port) });
    onTestFinished(model.close);
    const nextResponse = await api[method]();

    expect(await readFailure(response)).toBe('503 model_unavailable');
    expect(nextResponse.status).toBe(200);
  });

  it('cancels the model call when the client disconnects', async () => {
    // Longer than the test's timeout, so that only the disconnect can end the call.
    const api = await startTestApi({ MODEL_TIMEOUT_MS: '300000', MODEL_CONCURRENCY: '1' });
    const heldCall = holdNextModelCall(api.model);
    const client = new AbortController();
    const init = { signal: client.signal };
    const request = method === 'postScan' ? api.postScan(init) : api.postRecipes({}, init);
    const modelCall = await heldCall;

    client.abort();

    await Promise.all([once(modelCall.response, 'close'), expect(request).rejects.toThrow()]);
    expect((await api[method]()).status).toBe(200);
  });
});

describe('the model client', () => {
  it('sends MODEL_API_KEY as a bearer token', async () => {
    const api = await startTestApi({ MODEL_API_KEY: 'test-key' });
    const heldCall = holdNextModelCall(api.model);

    const scan = api.postScan();
    const modelCall = await heldCall;
    modelCall.sendFixtures();
    await scan;

    expect(modelCall.response.req.headers.authorization).toBe('Bearer test-key');
  });
});
