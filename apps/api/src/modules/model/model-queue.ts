import { Inject, Injectable } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';
import { ApiError } from '../../common/api-error';
import { SETTINGS, type Settings } from '../../config/settings';

/** Bounds both the requests that the API holds in memory and the calls that the model runs. */
@Injectable()
export class ModelQueue {
  private readonly capacity: number;
  private readonly limit: LimitFunction;
  private requestCount = 0;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.capacity = settings.MODEL_CONCURRENCY + settings.MODEL_QUEUE_SIZE;
    this.limit = pLimit(settings.MODEL_CONCURRENCY);
  }

  /** Throws `server_busy` when the queue is full. Otherwise `releaseSlot` must follow. */
  reserveSlot(): void {
    if (this.requestCount >= this.capacity) {
      throw new ApiError('server_busy', 'The model queue is full.');
    }
    this.requestCount += 1;
  }

  releaseSlot(): void {
    this.requestCount -= 1;
  }

  /** Runs `modelCall` in arrival order, with at most `MODEL_CONCURRENCY` calls at a time. */
  scheduleCall<Result>(modelCall: () => Promise<Result>): Promise<Result> {
    return this.limit(modelCall);
  }
}
