import type { Request } from 'express';
import type * as z from 'zod';
import { ApiError } from './api-error';

/** Names each invalid field and what it expects, without quoting its value. */
export function formatIssues(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`)
    .join('; ');
}

export function parseRequestBody<Body>(
  request: Request,
  mediaType: string,
  schema: z.ZodType<Body>,
): Body {
  if (!request.is(mediaType)) {
    throw new ApiError('unsupported_media_type', `Content-Type must be ${mediaType}.`);
  }
  const result = schema.safeParse(request.body);
  if (!result.success) {
    throw new ApiError('invalid_request', formatIssues(result.error));
  }
  return result.data;
}

/** Returns undefined when `text` is not JSON. The parser's own error would quote the text. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
