import { pino } from 'pino';
import { parseSettings } from '../../apps/api/src/config/settings';
import { createApp } from '../../apps/api/src/create-app';
import { startFakeModelServer } from '../model-server/start-fake-model-server';

interface DevApi {
  url: string;
  usesFakeModel: boolean;
  close(): Promise<void>;
}

/** Starts the real API with CORS, and a fake model server when `MODEL_BASE_URL` is unset. */
export async function startDevApi({ host, port }: { host: string; port: number }): Promise<DevApi> {
  const modelServer = process.env.MODEL_BASE_URL ? undefined : await startFakeModelServer();
  try {
    const settings = parseSettings({
      RATE_LIMIT_PER_MINUTE: '1000',
      ...process.env,
      ...modelServer?.environment,
      HOST: host,
      PORT: String(port),
    });
    const app = await createApp(settings, pino({ base: undefined, level: 'warn' }));
    app.enableCors({ exposedHeaders: ['Retry-After'] });
    await app.listen(settings.PORT, settings.HOST);

    return {
      url: await app.getUrl(),
      usesFakeModel: modelServer !== undefined,
      async close() {
        await app.close();
        await modelServer?.close();
      },
    };
  } catch (error) {
    await modelServer?.close();
    throw error;
  }
}
