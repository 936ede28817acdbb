import { errorResponseSchema } from '@crisper/shared';
import type { ServerResponse } from 'node:http';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { parseSettings, type Environment } from '../../apps/api/src/config/settings';
import { createApp } from '../../apps/api/src/create-app';
import type { CompletionRequest } from '../model-server/completion-request';
import { respondWithFixtures, type Responder } from '../model-server/responders';
import {
  startFakeModelServer,
  type FakeModelServer,
} from '../model-server/start-fake-model-server';
import { createJpeg, createScanForm } from './photo-fixtures';

interface TestApi {
  url: string;
  model: FakeModelServer;
  /** Everything that the API has logged for its requests. */
  getLog(): string;
  /** Sends a scan of one valid photo, unless `init` has another body. */
  postScan(init?: RequestInit): Promise<Response>;
  /** Sends a valid recipe request, with `fields` overriding its defaults. */
  postRecipes(fields?: object, init?: RequestInit): Promise<Response>;
}

/** Starts the API and a fake model on free ports for one test, and waits for the vision check. */
export async function startTestApi(
  environment: Environment = {},
  initialResponder: Responder = respondWithFixtures,
): Promise<TestApi> {
  const model = await startFakeModelServer();
  model.setResponder(initialResponder);
  const logLines: string[] = [];
  const logger = pino({ base: undefined }, { write: (line) => logLines.push(line) });
  const app = await createApp(parseSettings({ ...model.environment, ...environment }), logger);
  await app.listen(0, '127.0.0.1');
  onTestFinished(async () => {
    app.getHttpServer().closeAllConnections();
    await Promise.all([model.close(), app.close()]);
  });

  const url = await app.getUrl();
  const photo = await createJpeg();
  await fetch(`${url}/ready`);

  return {
    url,
    model,
    getLog: () => logLines.join(''),
    postScan: (init) =>
      fetch(`${url}/analyse`, { method: 'POST', body: createScanForm([photo]), ...init }),
    postRecipes: (fields, init) =>
      fetch(`${url}/recipes`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ itemNames: [], diets: [], cookingStyle: 'quick', ...fields }),
        ...init,
      }),
  };
}

/** Returns the status and the contract's error code, such as "400 invalid_request". */
export async function readFailure(response: Response): Promise<string> {
  const { error } = errorResponseSchema.parse(await response.json());
  return `${response.status} ${error.code}`;
}

interface HeldModelCall {
  request: CompletionRequest;
  response: ServerResponse;
  sendFixtures(): void;
}

/** Resolves when the model receives its next call, which stays unanswered until the test acts. */
export function holdNextModelCall(model: FakeModelServer): Promise<HeldModelCall> {
  return new Promise((resolve) => {
    model.setResponder((request, response) => {
      model.setResponder(respondWithFixtures);
      resolve({ request, response, sendFixtures: () => respondWithFixtures(request, response) });
    });
  });
}

/** Returns the list to which the model's later calls are added. They are answered normally. */
export function recordModelCalls(model: FakeModelServer): CompletionRequest[] {
  const requests: CompletionRequest[] = [];
  model.setResponder((request, response) => {
    requests.push(request);
    respondWithFixtures(request, response);
  });
  return requests;
}
