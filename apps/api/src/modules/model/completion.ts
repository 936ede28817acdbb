import * as z from 'zod';
import { ApiError } from '../../common/api-error';
import { formatIssues, parseJson } from '../../common/validation';
import { createInvalidReplyError, createUnavailableError } from './model-errors';

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], choiceSchema) });
const usageSchema = z.object({ usage: z.object({ prompt_tokens: z.number() }) });

/** Extracts the JSON reply from the body of a chat completion. */
export function readReply<Reply>(completion: unknown, replySchema: z.ZodType<Reply>): Reply {
  const envelope = completionSchema.safeParse(completion);
  if (!envelope.success) {
    throw createInvalidReplyError('The response body is not a chat completion.');
  }
  const [{ finish_reason: finishReason, message }] = envelope.data.choices;
  if (message.refusal || finishReason === 'content_filter') {
    throw new ApiError('model_refusal', 'The model refused the request.');
  }
  if (finishReason === 'length') {
    throw createInvalidReplyError('The reply was truncated at max_tokens.');
  }
  const reply = replySchema.safeParse(parseJson(message.content ?? ''));
  if (!reply.success) {
    throw createInvalidReplyError(`The reply breaks its JSON schema. ${formatIssues(reply.error)}`);
  }
  return reply.data;
}

export function readPromptTokenCount(completion: unknown): number {
  const result = usageSchema.safeParse(completion);
  if (!result.success) {
    throw createUnavailableError('The model server does not report usage.prompt_tokens.');
  }
  return result.data.usage.prompt_tokens;
}
