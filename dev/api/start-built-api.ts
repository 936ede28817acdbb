import { execFile, spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import type { Environment } from '../../apps/api/src/config/settings';

const API_DIRECTORY = path.resolve(__dirname, '../../apps/api');

export interface BuiltApi {
  url: string;
  process: ChildProcess;
}

export async function buildApi(): Promise<void> {
  await promisify(execFile)(process.execPath, ['build.mjs'], { cwd: API_DIRECTORY });
}

/**
 * Runs the production bundle in a child process on a free port. `launcher` is a command that wraps
 * start.sh, such as taskset. Rejects with the exit code and the log when the API does not start.
 */
export function startBuiltApi(
  environment: Environment,
  launcher: string[] = [],
): Promise<BuiltApi> {
  const [command, ...commandArguments] = [...launcher, 'sh', 'start.sh'];
  const child = spawn(command, commandArguments, {
    cwd: API_DIRECTORY,
    env: { PATH: process.env.PATH, PORT: '0', ...environment } as NodeJS.ProcessEnv,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  return new Promise((resolve, reject) => {
    let lastMessage = '';
    createInterface(child.stdout).on('line', (line) => {
      const { url, msg } = JSON.parse(line) as { url?: string; msg: string };
      lastMessage = msg;
      if (url) resolve({ url, process: child });
    });
    child.once('error', reject);
    child.once('close', (exitCode) =>
      reject(new Error(`The API exited with code ${exitCode}: ${lastMessage}`)),
    );
  });
}
