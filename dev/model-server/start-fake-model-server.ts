import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { parseCompletionRequest } from './completion-request';
import { respondWithFixtures, sendJson, type Responder } from './responders';

const HOST = '127.0.0.1';
const MODEL_NAME = 'fake-model';

export interface FakeModelServer {
  baseUrl: string;
  /** The environment variables that connect the API to this server. */
  environment: { MODEL_BASE_URL: string; MODEL_NAME: string };
  setResponder(responder: Responder): void;
  close(): Promise<void>;
}

/** Starts a chat completions server on loopback that answers from fixtures. Port 0 is any port. */
export async function startFakeModelServer({ port = 0 } = {}): Promise<FakeModelServer> {
  let respond = respondWithFixtures;

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    switch (`${request.method} ${request.url}`) {
      case 'GET /v1/models':
        return sendJson(response, 200, { object: 'list', data: [{ id: MODEL_NAME }] });
      case 'POST /v1/chat/completions':
        return respond(parseCompletionRequest(await json(request)), response);
      default:
        return sendJson(response, 404, { error: { message: `No route for ${request.url}.` } });
    }
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) =>
      sendJson(response, 400, { error: { message: error.message } }),
    );
  });
  await once(server.listen(port, HOST), 'listening');
  const baseUrl = `http://${HOST}:${(server.address() as AddressInfo).port}/v1`;

  return {
    baseUrl,
    environment: { MODEL_BASE_URL: baseUrl, MODEL_NAME },
    setResponder(responder) {
      respond = responder;
    },
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve()).closeAllConnections();
      }),
  };
}
