import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { Logger as NestLogger } from 'nestjs-pino';
import type { Server } from 'node:http';
import type { Logger } from 'pino';
import { AppModule } from './app.module';
import { ApiErrorFilter } from './common/api-error.filter';
import { MAX_JSON_KILOBYTES } from './common/limits';
import { createRequestLogger } from './common/request-logger';
import type { Settings } from './config/settings';

/** The app cancels at 45 s, so a slower upload would only occupy the model queue. */
const UPLOAD_TIMEOUT_MS = 45_000;
/** Above the idle timeout of common proxies, so that they never reuse a closed connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;

/** Creates the API without listening. Its `close` waits for the requests in flight. */
export async function createApp(
  settings: Settings,
  logger: Logger,
): Promise<NestExpressApplication> {
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.forRoot(settings, logger),
    { bodyParser: false, bufferLogs: true },
  );
  const server = app.getHttpServer();
  server.headersTimeout = UPLOAD_TIMEOUT_MS;
  server.requestTimeout = UPLOAD_TIMEOUT_MS;
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;

  app.useLogger(app.get(NestLogger));
  app.set('trust proxy', settings.TRUST_PROXY);
  app.use(createRequestLogger(logger), createDrainMiddleware(server), helmet());
  app.useBodyParser('json', { limit: `${MAX_JSON_KILOBYTES}kb` });
  app.useGlobalFilters(new ApiErrorFilter());
  return app;
}

/** A connection that is busy when shutdown starts would otherwise stay open after its response. */
function createDrainMiddleware(server: Server): RequestHandler {
  return (_request, response, next) => {
    response.once('close', () => {
      if (!server.listening) server.closeIdleConnections();
    });
    next();
  };
}
