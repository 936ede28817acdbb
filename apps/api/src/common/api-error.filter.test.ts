import { describe, expect, it, vi } from 'vitest';
import { ApiErrorFilter } from './api-error.filter';

function filterException(exception) {
  const response = { status: vi.fn().mockReturnThis(), json: vi.fn(), err: undefined };
  new ApiErrorFilter().catch(exception, { switchToHttp: () => ({ getResponse: () => response }) });
  return response;
}

describe('ApiErrorFilter', () => {
  it('answers an unexpected exception with internal_error and no details', () => {
    const response = filterException(new TypeError('kohlrabi is undefined'));

    expect(response.status).toHaveBeenCalledWith(500);
    expect(response.json).toHaveBeenCalledWith({
      error: { code: 'internal_error', message: 'The server failed.' },
    });
  });

  it('logs the stack of an unexpected exception without its message', () => {
    const response = filterException(new TypeError('kohlrabi is undefined'));

    expect(response.err.diagnosis).toMatch(/^TypeError\n +at .*api-error\.filter\.test/);
    expect(response.err.diagnosis).not.toContain('kohlrabi');
  });
});
