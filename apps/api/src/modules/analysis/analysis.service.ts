import { sanitizeDetectedItems, type AnalysisOptions, type DetectedItem } from '@crisper/shared';
import { Inject, Injectable } from '@nestjs/common';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { SETTINGS, type Settings } from '../../config/settings';
import { ModelClient } from '../model/model-client';
import { createAnalysisPrompt } from './analysis-prompt';
import {
  analysisReplySchema,
  convertReplyItem,
  createAnalysisGenerationSchema,
  MAX_ANALYSIS_TOKEN_COUNT,
} from './analysis-reply';
import { preparePhoto } from './photo';
import { VisionCheck } from './vision-check';

@Injectable()
export class AnalysisService {
  /** Decoding more photos at a time than there are cores costs memory and gains no speed. */
  private readonly decoderLimit = pLimit(availableParallelism());

  constructor(
    @Inject(SETTINGS) private readonly settings: Settings,
    @Inject(ModelClient) private readonly model: ModelClient,
    @Inject(VisionCheck) private readonly visionCheck: VisionCheck,
  ) {}

  async detectItems(
    uploads: Buffer[],
    options: AnalysisOptions,
    signal: AbortSignal,
  ): Promise<DetectedItem[]> {
    const photos = await this.decoderLimit.map(uploads, preparePhoto);
    const boxOrder = this.settings.MODEL_BOX_ORDER;
    const task = {
      name: 'detected_items',
      prompt: createAnalysisPrompt(photos, options, boxOrder),
      generationSchema: createAnalysisGenerationSchema(photos.length),
      replySchema: analysisReplySchema,
      maxTokenCount: MAX_ANALYSIS_TOKEN_COUNT,
      // Low, so that a rescan gives the same names; not 0, at which small models repeat entries.
      temperature: 0.2,
    };
    const reply = await this.visionCheck.callVerifiedModel(() =>
      this.model.generateReply(task, signal),
    );
    return sanitizeDetectedItems(
      reply.items.map((item) => convertReplyItem(item, photos.length, boxOrder)),
    );
  }
}
