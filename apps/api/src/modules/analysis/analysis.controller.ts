import { analysisOptionsSchema, MAX_PHOTO_COUNT, type AnalysisResponse } from '@crisper/shared';
import {
  Controller,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
  Req,
  UploadedFiles,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { FilesInterceptor } from '@nestjs/platform-express';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { Request } from 'express';
import { memoryStorage } from 'multer';
import * as z from 'zod';
import { ApiError } from '../../common/api-error';
import { DisconnectSignal } from '../../common/disconnect-signal.decorator';
import { MAX_JSON_KILOBYTES, MAX_PHOTO_MEGABYTES } from '../../common/limits';
import { parseJson, parseRequestBody } from '../../common/validation';
import { ModelQueueInterceptor } from '../model/model-queue.interceptor';
import { AnalysisService } from './analysis.service';

const PhotoUploadInterceptor = FilesInterceptor('photos', MAX_PHOTO_COUNT, {
  storage: memoryStorage(),
  limits: {
    fileSize: MAX_PHOTO_MEGABYTES * 1024 * 1024,
    fieldSize: MAX_JSON_KILOBYTES * 1024,
    fields: 10,
  },
});

/** Multipart fields are text, so `activeItemNames` arrives as JSON. */
const formFieldsSchema = analysisOptionsSchema.extend({
  activeItemNames: z
    .string()
    .prefault('[]')
    .transform((text): unknown => parseJson(text) ?? null)
    .pipe(analysisOptionsSchema.shape.activeItemNames),
});

@Controller('analyse')
@UseGuards(ThrottlerGuard)
export class AnalysisController {
  constructor(@Inject(AnalysisService) private readonly analysisService: AnalysisService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(ModelQueueInterceptor, PhotoUploadInterceptor)
  async analysePhotos(
    @Req() request: Request,
    @UploadedFiles() files: Express.Multer.File[] | undefined,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<AnalysisResponse> {
    const options = parseRequestBody(request, 'multipart/form-data', formFieldsSchema);
    if (!files?.length) {
      throw new ApiError('invalid_request', `photos: expected 1 to ${MAX_PHOTO_COUNT} JPEG files`);
    }
    const uploads = files.map((file) => file.buffer);
    return { items: await this.analysisService.detectItems(uploads, options, signal) };
  }
}
