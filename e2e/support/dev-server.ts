import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { launchBrowser, openApp } from './browser';

export interface DevServer {
  previewUrl: string;
  stop(): Promise<void>;
}

const POLL_INTERVAL_MS = 500;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  );
}

/** The first page load builds the bundle, which would otherwise count against a test's timeout. */
async function buildBundle(previewUrl: string): Promise<void> {
  const browser = await launchBrowser();
  await openApp(browser, previewUrl).finally(() => browser.close());
}

/** Runs `npm run dev` on free ports with the fake model, unless PREVIEW_URL names a running one. */
export async function startDevServer(): Promise<DevServer> {
  const { PREVIEW_URL, MODEL_BASE_URL: _modelBaseUrl, ...environment } = process.env;
  if (PREVIEW_URL) return { previewUrl: PREVIEW_URL, stop: async () => undefined };

  const previewPort = String(await findFreePort());
  const previewUrl = `http://localhost:${previewPort}`;
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: {
      ...environment,
      NODE_ENV: 'development',
      HOST: '127.0.0.1',
      PORT: '0',
      PREVIEW_PORT: previewPort,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  async function stop(): Promise<void> {
    child.kill();
    await exited;
  }

  try {
    while (!(await isResponding(previewUrl))) {
      if (child.exitCode !== null) throw new Error(`dev/start.ts exited with ${child.exitCode}.`);
      await sleep(POLL_INTERVAL_MS);
    }
    await buildBundle(previewUrl);
  } catch (error) {
    await stop();
    throw error;
  }
  return { previewUrl, stop };
}
