import type { ApiResult } from '../services/api/api-client';
import type { AppContext } from './app-context';

export const REQUEST_TIMEOUT_MS = 45_000;

/** Sends one API request with the timeout. It cancels an earlier request that has the same `key`. */
export async function runRequest<Data>(
  context: AppContext,
  key: string,
  sendRequest: (signal: AbortSignal) => Promise<ApiResult<Data>>,
): Promise<ApiResult<Data>> {
  const { store } = context;
  cancelRequest(context, key);
  const controller = new AbortController();
  store.setState(({ requests }) => ({ requests: new Map(requests).set(key, controller) }));

  let hasTimedOut = false;
  const timeoutId = setTimeout(() => {
    hasTimedOut = true;
    controller.abort();
  }, REQUEST_TIMEOUT_MS);
  try {
    const result = await sendRequest(controller.signal);
    if (!controller.signal.aborted) return result;
    return { ok: false, failure: hasTimedOut ? 'timeout' : 'cancelled' };
  } finally {
    clearTimeout(timeoutId);
    store.setState(({ requests }) => ({
      requests: new Map([...requests].filter(([, other]) => other !== controller)),
    }));
  }
}

export function cancelRequest({ store }: AppContext, key: string): void {
  store.getState().requests.get(key)?.abort();
}

export function cancelAllRequests({ store }: AppContext): void {
  for (const controller of store.getState().requests.values()) controller.abort();
}
