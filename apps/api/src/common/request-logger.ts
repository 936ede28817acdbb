import type { Request, Response } from 'express';
import type { Level, Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';
import type { ApiError } from './api-error';

/**
 * Logs one line per request. The serializers list what may be logged, because pino-http's defaults
 * include the client's address, the query string and all headers.
 */
export function createRequestLogger(logger: Logger): HttpLogger<Request, Response> {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => (response.headersSent ? { status: response.statusCode } : {}),
      err: ({ code, message, diagnosis }: ApiError) => ({ code, message, diagnosis }),
    },
    customLogLevel: (_request, response) => getLogLevel(response.statusCode),
  });
}

function getLogLevel(status: number): Level {
  if (status >= 500) return 'error';
  return status >= 400 ? 'warn' : 'info';
}
