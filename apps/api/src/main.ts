import { pino } from 'pino';
import { parseSettings } from './config/settings';
import { createApp } from './create-app';

const logger = pino({ base: undefined });

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const app = await createApp(settings, logger);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
  logger.info({ url: await app.getUrl() }, 'The API is listening.');
}

startServer().catch((error: Error) => {
  logger.fatal(error.message);
  process.exit(1);
});
