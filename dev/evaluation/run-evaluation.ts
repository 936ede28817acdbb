import {
  analysisResponseSchema,
  errorResponseSchema,
  recipeResponseSchema,
  type AnalysisResponse,
  type RecipeResponse,
} from '@crisper/shared';
import type { Logger } from 'pino';
import type * as z from 'zod';
import type { Settings } from '../../apps/api/src/config/settings';
import { createApp } from '../../apps/api/src/create-app';
import { createScanForm } from '../api/photo-fixtures';
import type { DatasetPhoto, PhotoLabels } from './dataset';
import { RECIPE_REQUESTS } from './recipe-requests';

/** A request's `body` when it succeeded, else its `failure`. */
export interface RequestOutcome<Body> {
  requestName: string;
  durationMs: number;
  body?: Body;
  failure?: string;
}

export interface Evaluation {
  scans: (RequestOutcome<AnalysisResponse> & { labels: PhotoLabels })[];
  recipeSets: RequestOutcome<RecipeResponse>[];
}

interface EvaluationOptions {
  settings: Settings;
  logger: Logger;
  onProgress(completedCount: number, requestCount: number): void;
}

async function sendRequest<Body>(
  requestName: string,
  request: Request,
  schema: z.ZodType<Body>,
): Promise<RequestOutcome<Body>> {
  const startTime = performance.now();
  const response = await fetch(request);
  const json: unknown = await response.json();
  const durationMs = performance.now() - startTime;

  if (response.ok) return { requestName, durationMs, body: schema.parse(json) };
  const { code, message } = errorResponseSchema.parse(json).error;
  return { requestName, durationMs, failure: `${code}: ${message}` };
}

/** Sends one request at a time, so that no duration includes time in the model queue. */
async function sendAllRequests(
  apiUrl: string,
  photos: DatasetPhoto[],
  onProgress: EvaluationOptions['onProgress'],
): Promise<Evaluation> {
  const { scans, recipeSets }: Evaluation = { scans: [], recipeSets: [] };
  const reportProgress = (): void =>
    onProgress(scans.length + recipeSets.length, photos.length + RECIPE_REQUESTS.length);

  reportProgress();
  for (const { file, jpeg, labels } of photos) {
    const request = new Request(`${apiUrl}/analyse`, {
      method: 'POST',
      body: createScanForm([jpeg]),
    });
    scans.push({ labels, ...(await sendRequest(file, request, analysisResponseSchema)) });
    reportProgress();
  }
  for (const [index, recipeRequest] of RECIPE_REQUESTS.entries()) {
    const request = new Request(`${apiUrl}/recipes`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(recipeRequest),
    });
    recipeSets.push(
      await sendRequest(`recipe request ${index + 1}`, request, recipeResponseSchema),
    );
    reportProgress();
  }
  return { scans, recipeSets };
}

/** Starts the real API on loopback, and sends it every photo and recipe request. */
export async function runEvaluation(
  photos: DatasetPhoto[],
  { settings, logger, onProgress }: EvaluationOptions,
): Promise<Evaluation> {
  const requestCount = photos.length + RECIPE_REQUESTS.length;
  const app = await createApp({ ...settings, RATE_LIMIT_PER_MINUTE: requestCount }, logger);
  try {
    await app.listen(0, '127.0.0.1');
    const apiUrl = await app.getUrl();

    // This also loads the model, which would otherwise count toward the first duration.
    if (!(await fetch(`${apiUrl}/ready`)).ok) {
      throw new Error(`MODEL_NAME "${settings.MODEL_NAME}" is not ready; the log gives the cause.`);
    }
    return await sendAllRequests(apiUrl, photos, onProgress);
  } finally {
    await app.close();
  }
}
