import { describe, expect, it } from 'vitest';
import { readFailure, startTestApi } from '../../../dev/api/start-test-api';

const createProxyRequest = (forwardedFor) => ({ headers: { 'X-Forwarded-For': forwardedFor } });

describe('the HTTP server', () => {
  it('sends security headers', async () => {
    const api = await startTestApi();

    const response = await fetch(`${api.url}/health`);

    expect(response.headers.get('X-Content-Type-Options')).toBe('nosniff');
  });

  it('allows no browser origin', async () => {
    const api = await startTestApi();

    const response = await api.postScan({ headers: { Origin: 'https://example.com' } });

    expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
  });

  it('answers an unknown route with not_found', async () => {
    const api = await startTestApi();

    const response = await fetch(`${api.url}/items`);

    expect(await readFailure(response)).toBe('404 not_found');
  });
});

describe('the rate limit', () => {
  it('answers rate_limited with Retry-After above the limit', async () => {
    const api = await startTestApi({ RATE_LIMIT_PER_MINUTE: '1' });
    await api.postScan();

    const response = await api.postScan();

    expect(await readFailure(response)).toBe('429 rate_limited');
    expect(Number(response.headers.get('Retry-After'))).toBeGreaterThan(0);
  });

  it('applies to recipes', async () => {
    const api = await startTestApi({ RATE_LIMIT_PER_MINUTE: '1' });
    await api.postRecipes();

    const response = await api.postRecipes();

    expect(await readFailure(response)).toBe('429 rate_limited');
  });

  it('does not apply to health checks', async () => {
    const api = await startTestApi({ RATE_LIMIT_PER_MINUTE: '1' });
    await fetch(`${api.url}/ready`);

    const response = await fetch(`${api.url}/ready`);

    expect(response.status).toBe(200);
  });

  it('counts the clients behind a trusted proxy separately', async () => {
    const api = await startTestApi({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    await api.postScan(createProxyRequest('192.0.2.1'));

    const response = await api.postScan(createProxyRequest('192.0.2.2'));

    expect(response.status).toBe(200);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    const api = await startTestApi({ RATE_LIMIT_PER_MINUTE: '1', TRUST_PROXY: '1' });
    await api.postScan(createProxyRequest('198.51.100.1, 192.0.2.1'));

    const response = await api.postScan(createProxyRequest('198.51.100.2, 192.0.2.1'));

    expect(response.status).toBe(429);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const api = await startTestApi({ RATE_LIMIT_PER_MINUTE: '1' });
    await api.postScan(createProxyRequest('192.0.2.1'));

    const response = await api.postScan(createProxyRequest('192.0.2.2'));

    expect(response.status).toBe(429);
  });
});
