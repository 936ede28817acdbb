import { describe, expect, it } from 'vitest';
import { createJpeg, createScanForm } from '../../../../dev/api/photo-fixtures';
import { startTestApi } from '../../../../dev/api/start-test-api';
import {
  respondWithFixtures,
  respondWithMessage,
  respondWithStatus,
} from '../../../../dev/model-server/responders';

/** Client addresses, food names, and the base64 form of the JPEG signature. */
const PRIVATE_DATA = /127\.0\.0\.1|192\.0\.2\.1|kohlrabi|spinach|\/9j\//i;

describe('the request log', () => {
  it('has one JSON line with the route and the status of a request', async () => {
    const api = await startTestApi();

    await api.postScan();

    expect(JSON.parse(api.getLog().trim().split('\n').at(-1))).toMatchObject({
      req: { method: 'POST', path: '/analyse' },
      res: { status: 200 },
    });
  });

  it.each([
    ['answers', respondWithFixtures],
    ['quotes the request in an error', respondWithStatus(400)],
    ['writes prose', respondWithMessage({ content: 'Kohlrabi is in this photo.' })],
  ])('holds no address, photo or food name when the model %s', async (_title, responder) => {
    const api = await startTestApi();
    api.model.setResponder(responder);
    const body = createScanForm([await createJpeg()], { activeItemNames: '["kohlrabi"]' });

    await api.postScan({ body, headers: { 'X-Forwarded-For': '192.0.2.1' } });

    expect(api.getLog()).toContain('/analyse');
    expect(api.getLog()).not.toMatch(PRIVATE_DATA);
  });

  it('does not quote malformed JSON', async () => {
    const api = await startTestApi();

    await api.postRecipes({}, { body: '{"itemNames": [kohlrabi]}' });

    expect(api.getLog()).toContain('invalid_request');
    expect(api.getLog()).not.toMatch(PRIVATE_DATA);
  });

  it('omits the query string', async () => {
    const api = await startTestApi();

    await fetch(`${api.url}/unknown?name=kohlrabi`);

    expect(api.getLog()).toContain('/unknown');
    expect(api.getLog()).not.toMatch(PRIVATE_DATA);
  });
});
