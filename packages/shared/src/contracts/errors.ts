import * as z from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  not_found: 404,
  payload_too_large: 413,
  unsupported_media_type: 415,
  model_refusal: 422,
  rate_limited: 429,
  internal_error: 500,
  invalid_model_reply: 502,
  model_unavailable: 503,
  server_busy: 503,
  model_timeout: 504,
} as const;
export type ApiErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const API_ERROR_CODES = Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ApiErrorCode[];

export const errorResponseSchema = z.object({
  error: z.object({ code: z.enum(API_ERROR_CODES), message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
