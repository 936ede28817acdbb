import { Inject, Injectable } from '@nestjs/common';
import OpenAI from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionCreateParamsNonStreaming } from 'openai/resources/chat/completions';
import type * as z from 'zod';
import { ApiError } from '../../common/api-error';
import { SETTINGS, type Settings } from '../../config/settings';
import { readPromptTokenCount, readReply } from './completion';
import { convertClientError, createUnavailableError } from './model-errors';
import { ModelQueue } from './model-queue';
import { createMessages, getMaxTextTokenCount, type Prompt } from './prompt';

/** Thinking would use up the timeout. Ollama reads the first field; llama.cpp and vLLM the second. */
const THINKING_DISABLED = {
  reasoning_effort: 'none',
  chat_template_kwargs: { enable_thinking: false },
} as const;

/** A server that drops a photo may leave a placeholder, such as `[img-0]`, in the prompt. */
const MAX_PHOTO_PLACEHOLDER_TOKEN_COUNT = 8;

interface ModelTask<Reply> {
  name: string;
  prompt: Prompt;
  /** Constrains generation. The model does not see it, so the prompt describes the fields. */
  generationSchema: z.ZodType;
  /** Parses the reply. It is more lenient, because servers differ in the bounds they enforce. */
  replySchema: z.ZodType<Reply>;
  maxTokenCount: number;
  temperature: number;
}

/** Calls the model server over the chat completions protocol. Every failure is an `ApiError`. */
@Injectable()
export class ModelClient {
  private readonly client: OpenAI;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(ModelQueue) private readonly queue: ModelQueue,
  ) {
    // These options are explicit so that the client ignores its OPENAI_* environment variables.
    this.client = new OpenAI({
      baseURL: settings.MODEL_BASE_URL,
      apiKey: settings.MODEL_API_KEY ?? 'unused',
      organization: null,
      project: null,
      logLevel: 'off',
      maxRetries: 0,
    });
  }

  async generateReply<Reply>(task: ModelTask<Reply>, signal: AbortSignal): Promise<Reply> {
    const parameters = {
      max_tokens: task.maxTokenCount,
      temperature: task.temperature,
      response_format: zodResponseFormat(task.generationSchema, task.name),
    };
    const completion = await this.createCompletion(task.prompt, parameters, signal);
    const reply = readReply(completion, task.replySchema);
    if (task.prompt.photos) await this.verifyPhotoTokens(task.prompt, completion, signal);
    return reply;
  }

  /** Returns the number of tokens of `prompt` that reach the model. */
  async countPromptTokens(prompt: Prompt, signal: AbortSignal): Promise<number> {
    return readPromptTokenCount(await this.createCompletion(prompt, { max_tokens: 1 }, signal));
  }

  /** Resolves when the model server answers. It uses no model time and bypasses the queue. */
  async pingServer(signal: AbortSignal): Promise<void> {
    await this.callWithTimeout(signal, (callSignal) =>
      this.client.models.list({ signal: callSignal }),
    );
  }

  /**
   * Rejects a reply that the model wrote without the photos, as it does after it was replaced by a
   * text-only one. The text is counted exactly only when it could account for every token.
   */
  private async verifyPhotoTokens(
    { photos = [], ...textPrompt }: Prompt,
    completion: unknown,
    signal: AbortSignal,
  ): Promise<void> {
    const tokenCount = readPromptTokenCount(completion);
    if (tokenCount > getMaxTextTokenCount(textPrompt)) return;

    const photoTokenCount = tokenCount - (await this.countPromptTokens(textPrompt, signal));
    if (photoTokenCount <= photos.length * MAX_PHOTO_PLACEHOLDER_TOKEN_COUNT) {
      throw createUnavailableError(
        `The model ignores photos: ${photos.length} added ${photoTokenCount} tokens to a scan. ` +
          'Set MODEL_NAME to a vision model.',
      );
    }
  }

  private createCompletion(
    prompt: Prompt,
    parameters: Partial<ChatCompletionCreateParamsNonStreaming>,
    signal: AbortSignal,
  ): Promise<unknown> {
    return this.callWithTimeout(signal, (callSignal) =>
      this.queue.scheduleCall(() =>
        this.client.chat.completions.create(
          {
            model: this.settings.MODEL_NAME,
            messages: createMessages(prompt),
            ...THINKING_DISABLED,
            ...parameters,
          },
          { signal: callSignal },
        ),
      ),
    );
  }

  /** The timeout includes the time in the queue, because the user waits for both. */
  private async callWithTimeout<Result>(
    signal: AbortSignal,
    call: (callSignal: AbortSignal) => PromiseLike<Result>,
  ): Promise<Result> {
    const timeoutMs = this.settings.MODEL_TIMEOUT_MS;
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    try {
      return await call(AbortSignal.any([signal, timeout.signal]));
    } catch (error) {
      signal.throwIfAborted();
      throw timeout.signal.aborted
        ? new ApiError('model_timeout', `The model did not answer within ${timeoutMs} ms.`)
        : convertClientError(error);
    } finally {
      clearTimeout(timer);
    }
  }
}
