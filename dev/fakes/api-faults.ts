import type {
  ApiClient,
  ApiFailure,
  ApiResult,
} from '../../apps/mobile/src/services/api/api-client';

export interface ApiFaults {
  /** Every request ends with this failure. */
  failure: ApiFailure | undefined;
  /** Every request waits this long first. */
  delayMs: number;
}

export interface FaultyApiClient extends ApiClient {
  faults: ApiFaults;
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, delayMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timeoutId);
      resolve();
    });
  });
}

/** Adds the offline, slow and malformed switches to a real or fake client. */
export function addApiFaults(client: ApiClient): FaultyApiClient {
  const faults: ApiFaults = { failure: undefined, delayMs: 0 };

  async function applyFaults<Data>(
    signal: AbortSignal,
    sendRequest: () => Promise<ApiResult<Data>>,
  ): Promise<ApiResult<Data>> {
    if (faults.delayMs > 0) await waitUnlessAborted(faults.delayMs, signal);
    if (signal.aborted) return { ok: false, failure: 'cancelled' };
    return faults.failure ? { ok: false, failure: faults.failure } : sendRequest();
  }

  return {
    faults,
    analysePhotos: (photos, options, signal) =>
      applyFaults(signal, () => client.analysePhotos(photos, options, signal)),
    suggestRecipes: (request, signal) =>
      applyFaults(signal, () => client.suggestRecipes(request, signal)),
  };
}
