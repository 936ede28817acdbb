import type { TestProject } from 'vitest/node';
import { startDevServer } from './dev-server';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

export default async function startServerForTests(
  project: TestProject,
): Promise<() => Promise<void>> {
  const { previewUrl, stop } = await startDevServer();
  project.provide('previewUrl', previewUrl);
  return stop;
}
