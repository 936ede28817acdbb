import { Presets, SingleBar } from 'cli-progress';
import path from 'node:path';
import { pino } from 'pino';
import { parseSettings } from '../../apps/api/src/config/settings';
import { loadDataset } from './dataset';
import { formatReport } from './report';
import { runEvaluation } from './run-evaluation';

const USAGE =
  'Usage: MODEL_BASE_URL=<url> MODEL_NAME=<name> npm run evaluate -- <dataset_directory>';

async function evaluateModel(): Promise<void> {
  const [datasetDirectory, ...extraArguments] = process.argv.slice(2);
  if (!datasetDirectory || datasetDirectory.startsWith('-') || extraArguments.length > 0) {
    throw new Error(USAGE);
  }

  const settings = parseSettings(process.env);
  // npm runs scripts in the package root and puts the caller's directory in INIT_CWD.
  const photos = await loadDataset(path.resolve(process.env.INIT_CWD ?? '.', datasetDirectory));

  const progressBar = new SingleBar(
    { noTTYOutput: true, notTTYSchedule: 10_000 },
    Presets.shades_classic,
  );
  const evaluation = await runEvaluation(photos, {
    settings,
    logger: pino({ base: undefined, level: 'error' }, process.stderr),
    onProgress(completedCount, requestCount) {
      if (completedCount === 0) progressBar.start(requestCount, 0);
      else progressBar.update(completedCount);
    },
  }).finally(() => progressBar.stop());

  console.log(`Model: ${settings.MODEL_NAME}\n\n${formatReport(evaluation)}`);
}

evaluateModel().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
