import {
  analysisResponseSchema,
  errorResponseSchema,
  recipeResponseSchema,
  type ApiErrorCode,
} from '@crisper/shared';
import { create as createAxios, isAxiosError, isCancel } from 'axios';
import type { ZodType } from 'zod';
import type { ApiClient, ApiFailure, ApiResult } from './api-client';

const FAILURE_BY_ERROR_CODE: Record<ApiErrorCode, ApiFailure> = {
  invalid_request: 'refused',
  not_found: 'unavailable',
  payload_too_large: 'refused',
  unsupported_media_type: 'refused',
  model_refusal: 'refused',
  rate_limited: 'rate_limited',
  internal_error: 'unavailable',
  invalid_model_reply: 'malformed',
  model_unavailable: 'unavailable',
  server_busy: 'busy',
  model_timeout: 'timeout',
};

function toApiFailure(error: unknown): ApiFailure {
  if (isCancel(error)) return 'cancelled';
  if (!isAxiosError(error)) throw error;
  if (!error.response) return 'offline';
  const body = errorResponseSchema.safeParse(error.response.data);
  return body.success ? FAILURE_BY_ERROR_CODE[body.data.error.code] : 'unavailable';
}

export function createAxiosApiClient(baseUrl: string): ApiClient {
  const httpClient = createAxios({ baseURL: baseUrl });

  async function postRequest<Data>(
    path: string,
    body: unknown,
    responseSchema: ZodType<Data>,
    signal: AbortSignal,
  ): Promise<ApiResult<Data>> {
    try {
      const response = await httpClient.post(path, body, { signal });
      const parsed = responseSchema.safeParse(response.data);
      return parsed.success ? { ok: true, data: parsed.data } : { ok: false, failure: 'malformed' };
    } catch (error) {
      return { ok: false, failure: toApiFailure(error) };
    }
  }

  return {
    analysePhotos(photos, options, signal) {
      const form = new FormData();
      form.append('storageArea', options.storageArea);
      form.append('activeItemNames', JSON.stringify(options.activeItemNames));
      // The DOM typings lack the `{uri, name, type}` part of React Native's FormData.
      for (const photo of photos) form.append('photos', photo as Blob);
      return postRequest('/analyse', form, analysisResponseSchema, signal);
    },
    suggestRecipes: (request, signal) =>
      postRequest('/recipes', request, recipeResponseSchema, signal),
  };
}
