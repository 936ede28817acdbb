import { HTTP_STATUS_BY_ERROR_CODE, MAX_PHOTO_COUNT, type ErrorResponse } from '@crisper/shared';
import { Catch, HttpStatus, type ArgumentsHost, type ExceptionFilter } from '@nestjs/common';
import type { Response } from 'express';
import { ApiError } from './api-error';
import { MAX_JSON_KILOBYTES, MAX_PHOTO_MEGABYTES } from './limits';

const BUSY_RETRY_AFTER_SECONDS = 10;

/** Answers every failure with the contract's error body, and passes it to the request log. */
@Catch()
export class ApiErrorFilter implements ExceptionFilter {
  catch(exception: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    if (response.destroyed) return;

    const error = exception instanceof ApiError ? exception : convertException(exception);
    const body: ErrorResponse = { error: { code: error.code, message: error.message } };
    response.err = error;
    if (error.code === 'server_busy') {
      response.setHeader('Retry-After', BUSY_RETRY_AFTER_SECONDS);
    }
    response.status(HTTP_STATUS_BY_ERROR_CODE[error.code]).json(body);
  }
}

/** Nest, multer and the JSON parser quote the request in their messages, so those are replaced. */
function convertException(exception: unknown): ApiError {
  const status = exception instanceof Error && 'status' in exception ? exception.status : undefined;
  switch (status) {
    case HttpStatus.BAD_REQUEST:
      return new ApiError(
        'invalid_request',
        `The JSON or multipart body is malformed, or an upload has files other than 1 to ${MAX_PHOTO_COUNT} "photos".`,
      );
    case HttpStatus.NOT_FOUND:
      return new ApiError('not_found', 'No route has this method and path.');
    case HttpStatus.PAYLOAD_TOO_LARGE:
      return new ApiError(
        'payload_too_large',
        `The limits are ${MAX_PHOTO_MEGABYTES} MB per photo and ${MAX_JSON_KILOBYTES} KB of JSON.`,
      );
    case HttpStatus.UNSUPPORTED_MEDIA_TYPE:
      return new ApiError('unsupported_media_type', 'The charset or encoding is not supported.');
    case HttpStatus.TOO_MANY_REQUESTS:
      return new ApiError('rate_limited', 'This client has exceeded its requests per minute.');
    default:
      return new ApiError('internal_error', 'The server failed.', formatStackTrace(exception));
  }
}

/** The error's class and stack frames. Its message is left out, because it may hold user data. */
function formatStackTrace(exception: unknown): string {
  if (!(exception instanceof Error)) return `A value of type ${typeof exception} was thrown.`;
  const frames = exception.stack?.match(/^ +at .+$/gm) ?? [];
  return [exception.name, ...frames].join('\n');
}
