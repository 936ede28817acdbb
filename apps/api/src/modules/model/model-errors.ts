import { APIError as ModelServerError } from 'openai';
import { ApiError } from '../../common/api-error';

const HINT_BY_STATUS: Record<number, string> = {
  400: 'Check that the model reads images, and its context length.',
  401: 'Check MODEL_API_KEY.',
  403: 'Check MODEL_API_KEY.',
  404: 'Check MODEL_BASE_URL and MODEL_NAME.',
  503: 'It is loading the model or is overloaded.',
};

export function createUnavailableError(diagnosis: string): ApiError {
  return new ApiError('model_unavailable', 'The model is unavailable.', diagnosis);
}

export function createInvalidReplyError(diagnosis: string): ApiError {
  return new ApiError('invalid_model_reply', 'The reply of the model is invalid.', diagnosis);
}

/** Drops the model server's own message, which can quote the prompt and the photos. */
export function convertClientError(error: unknown): ApiError {
  if (error instanceof SyntaxError) {
    return createInvalidReplyError('The response body of the model server is not JSON.');
  }
  if (error instanceof ModelServerError && error.status !== undefined) {
    const hint = HINT_BY_STATUS[error.status] ?? 'See its log.';
    return createUnavailableError(`The model server answered with status ${error.status}. ${hint}`);
  }
  return createUnavailableError('The connection to MODEL_BASE_URL failed.');
}
