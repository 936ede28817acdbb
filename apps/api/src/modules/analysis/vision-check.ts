import {
  MAX_ACTIVE_ITEM_NAME_COUNT,
  MAX_FOOD_NAME_LENGTH,
  MAX_PHOTO_COUNT,
  MAX_PHOTO_EDGE_PIXELS,
} from '@crisper/shared';
import {
  Inject,
  Injectable,
  Logger,
  type OnApplicationBootstrap,
  type OnApplicationShutdown,
} from '@nestjs/common';
import sharp from 'sharp';
import { ApiError, hasErrorCode } from '../../common/api-error';
import { SETTINGS, type Settings } from '../../config/settings';
import { ModelClient } from '../model/model-client';
import { createUnavailableError } from '../model/model-errors';
import { createAnalysisPrompt } from './analysis-prompt';
import { MAX_ANALYSIS_TOKEN_COUNT } from './analysis-reply';

const MIN_TOKENS_PER_PHOTO = 32;
/** Some chat templates put a separator between photos. */
const TOKEN_TOLERANCE = 8;

/**
 * Ollama answers 200 after dropping photos when the model is text-only or the prompt exceeds its
 * context, and the model then invents food. This check sends the longest possible prompt with no
 * photo, one photo and the maximum, and requires each photo to add the same number of tokens.
 */
@Injectable()
export class VisionCheck implements OnApplicationBootstrap, OnApplicationShutdown {
  private readonly logger = new Logger('VisionCheck');
  private readonly shutdown = new AbortController();
  /** The running or passed check. A failed check is not kept, so the next caller repeats it. */
  private verification?: Promise<void>;

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(ModelClient) private readonly model: ModelClient,
  ) {}

  /** Checks in the background, so that the first scan does not wait for the model to load. */
  onApplicationBootstrap(): void {
    this.verifyOnce().catch((error: unknown) => {
      if (error instanceof ApiError) this.logger.warn(error.diagnosis ?? error.message);
    });
  }

  onApplicationShutdown(): void {
    this.shutdown.abort();
  }

  /** Runs `modelCall` only when the model is known to read every photo. */
  async callVerifiedModel<Result>(modelCall: () => Promise<Result>): Promise<Result> {
    await this.verifyOnce();
    try {
      return await modelCall();
    } catch (error) {
      // The model server may come back with another model or a smaller context.
      if (hasErrorCode(error, 'model_unavailable')) this.verification = undefined;
      throw error;
    }
  }

  private verifyOnce(): Promise<void> {
    this.verification ??= this.compareTokenCounts().catch((error: unknown) => {
      this.verification = undefined;
      throw error;
    });
    return this.verification;
  }

  private async compareTokenCounts(): Promise<void> {
    const textTokenCount = await this.countTokens(0);
    const onePhotoTokenCount = (await this.countTokens(1)) - textTokenCount;
    const allPhotosTokenCount = (await this.countTokens(MAX_PHOTO_COUNT)) - textTokenCount;

    const deviation = Math.abs(allPhotosTokenCount - MAX_PHOTO_COUNT * onePhotoTokenCount);
    if (onePhotoTokenCount < MIN_TOKENS_PER_PHOTO || deviation > TOKEN_TOLERANCE) {
      throw createUnavailableError(
        `The model ignores photos: 1 photo added ${onePhotoTokenCount} tokens to a prompt of ` +
          `${textTokenCount}, and ${MAX_PHOTO_COUNT} added ${allPhotosTokenCount}. Set MODEL_NAME ` +
          'to a vision model, or raise its context length (OLLAMA_CONTEXT_LENGTH for Ollama).',
      );
    }
  }

  private async countTokens(photoCount: number): Promise<number> {
    const photos = await Promise.all(Array.from({ length: photoCount }, createLargestPhoto));
    const activeItemNames = Array.from({ length: MAX_ACTIVE_ITEM_NAME_COUNT }, () =>
      createPadding(MAX_FOOD_NAME_LENGTH),
    );
    const prompt = createAnalysisPrompt(
      photos,
      { storageArea: 'produce_drawer', activeItemNames },
      this.settings.MODEL_BOX_ORDER,
    );
    // The reply must fit in the context too.
    const data = { ...prompt.data, padding: createPadding(MAX_ANALYSIS_TOKEN_COUNT) };
    return this.model.countPromptTokens({ ...prompt, data }, this.shutdown.signal);
  }
}

function createLargestPhoto(): Promise<Buffer> {
  const edge = MAX_PHOTO_EDGE_PIXELS;
  return sharp({ create: { width: edge, height: edge, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
}

/** Tokenizers split letters from digits, so each character of this text is one token. */
function createPadding(tokenCount: number): string {
  return ''.padEnd(tokenCount, 'a1');
}
