// `npm run dev`: the API (with the fake model server, unless MODEL_BASE_URL is set) and Expo.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { startDevApi } from './api/start-dev-api';

async function startDevServers(): Promise<void> {
  // The default host is every interface, so that a phone on the local network reaches the API.
  const { HOST = '0.0.0.0', PORT = '3000', PREVIEW_PORT = '8081' } = process.env;
  const api = await startDevApi({ host: HOST, port: Number(PORT) });
  const modelName = api.usesFakeModel ? 'sample results' : process.env.MODEL_NAME;
  console.log(`The API is listening on ${api.url}, with ${modelName}.`);
  console.log(`The browser preview is at http://localhost:${PREVIEW_PORT}.`);

  const expoCliPath = createRequire(__filename).resolve('expo/bin/cli');
  const expo = spawn(process.execPath, [expoCliPath, 'start', '--go', '--port', PREVIEW_PORT], {
    cwd: 'dev/mobile',
    stdio: 'inherit',
    env: {
      // Offline mode skips Expo's account and version checks, which can wait for terminal input.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_DEV_API_PORT: new URL(api.url).port,
      EXPO_PUBLIC_DEV_USES_FAKE_MODEL: String(api.usesFakeModel),
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

  const [exitCode] = await once(expo, 'exit');
  await api.close();
  process.exitCode = exitCode ?? 0;
}

startDevServers().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
