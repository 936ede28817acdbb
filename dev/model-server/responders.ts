import type { ServerResponse } from 'node:http';
import type { CompletionRequest } from './completion-request';
import { createFixtureReply } from './fixture-replies';

const CHARACTERS_PER_TOKEN = 4;
const TOKENS_PER_PHOTO = 1200;

/** Answers one chat completion request. Tests replace it to simulate a model's faults. */
export type Responder = (request: CompletionRequest, response: ServerResponse) => void;

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

export function respondWithMessage(
  message: { content: string | null; refusal?: string },
  finishReason = 'stop',
): Responder {
  return ({ instructions, userText, photoUrls }, response) => {
    const textTokenCount = Math.ceil((instructions + userText).length / CHARACTERS_PER_TOKEN);
    sendJson(response, 200, {
      object: 'chat.completion',
      choices: [
        { index: 0, finish_reason: finishReason, message: { role: 'assistant', ...message } },
      ],
      usage: { prompt_tokens: textTokenCount + photoUrls.length * TOKENS_PER_PHOTO },
    });
  };
}

export function respondWithReply(reply: object): Responder {
  return respondWithMessage({ content: JSON.stringify(reply) });
}

export const respondWithFixtures: Responder = (request, response) =>
  respondWithReply(createFixtureReply(request))(request, response);

/** Silently drops the other photos, as Ollama does when they do not fit in the context. */
export function respondAfterReadingPhotos(photoCount: number): Responder {
  return (request, response) =>
    respondWithFixtures(
      { ...request, photoUrls: request.photoUrls.slice(0, photoCount) },
      response,
    );
}

/** Quotes the request in its message, as the validation errors of vLLM do. */
export function respondWithStatus(status: number): Responder {
  return (request, response) =>
    sendJson(response, status, { error: { message: JSON.stringify(request) } });
}
