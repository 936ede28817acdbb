import { describe, expect, it } from 'vitest';
import { parseSettings } from './settings';

const REQUIRED_SETTINGS = { MODEL_BASE_URL: 'http://127.0.0.1:11434/v1', MODEL_NAME: 'vision' };

describe('parseSettings', () => {
  it('listens on loopback and trusts no proxy by default', () => {
    expect(parseSettings(REQUIRED_SETTINGS)).toMatchObject({ HOST: '127.0.0.1', TRUST_PROXY: 0 });
  });

  it('uses the default for a blank value', () => {
    expect(parseSettings({ ...REQUIRED_SETTINGS, PORT: ' ' }).PORT).toBe(3000);
  });

  it('names every missing setting', () => {
    expect(() => parseSettings({})).toThrow(/MODEL_BASE_URL.*MODEL_NAME/);
  });

  it.each([
    ['MODEL_BASE_URL', 'localhost:11434'],
    ['MODEL_NAME', ''],
    ['MODEL_BOX_ORDER', 'xywh'],
    ['MODEL_TIMEOUT_MS', '40s'],
    ['MODEL_CONCURRENCY', '0'],
    ['MODEL_QUEUE_SIZE', '-1'],
    ['PORT', '70000'],
    ['RATE_LIMIT_PER_MINUTE', '1.5'],
    ['TRUST_PROXY', 'true'],
  ])('names %s when its value is "%s"', (name, value) => {
    expect(() => parseSettings({ ...REQUIRED_SETTINGS, [name]: value })).toThrow(name);
  });
});
