// Exports the production bundles, then fails if one holds a module from dev/ or is over budget.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'apps/mobile/dist';
const SOURCE_MAP_DIRECTORY = 'apps/mobile/source-maps';
const MAX_BYTECODE_MB = 6.5;
const MAX_TOTAL_MB = 10;

interface PlatformMetadata {
  bundle: string;
  assets: { path: string }[];
}

function readJson<Content>(directory: string, fileName: string): Content {
  return JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
}

function measureMegabytes(relativePaths: string[]): number {
  const sizes = [...new Set(relativePaths)].map(
    (relativePath) => statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size,
  );
  return sizes.reduce((sum, size) => sum + size, 0) / 1e6;
}

function checkPlatform(platform: string, { bundle, assets }: PlatformMetadata): string[] {
  const { sources } = readJson<{ sources: string[] }>(
    SOURCE_MAP_DIRECTORY,
    `${path.basename(bundle)}.map`,
  );
  const bytecodeMb = measureMegabytes([bundle]);
  const totalMb = measureMegabytes([bundle, ...assets.map((asset) => asset.path)]);
  console.log(
    `${platform}: ${totalMb.toFixed(2)} MB, of which ${bytecodeMb.toFixed(2)} MB is bytecode`,
  );
  const problems = sources
    .filter((source) => /^\/(dev|e2e)\//.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.includes('/apps/mobile/index.ts')) problems.push('has unrecognised source paths');
  if (bytecodeMb > MAX_BYTECODE_MB)
    problems.push(`has more than ${MAX_BYTECODE_MB} MB of bytecode`);
  if (totalMb > MAX_TOTAL_MB) problems.push(`is larger than ${MAX_TOTAL_MB} MB`);
  return problems.map((problem) => `The ${platform} export ${problem}.`);
}

execFileSync('npm', ['run', 'export'], {
  stdio: ['ignore', 'ignore', 'inherit'],
});
const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  OUTPUT_DIRECTORY,
  'metadata.json',
);
for (const problem of Object.entries(fileMetadata).flatMap((entry) => checkPlatform(...entry))) {
  console.error(problem);
  process.exitCode = 1;
}
