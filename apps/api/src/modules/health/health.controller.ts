import { Controller, Get, Inject } from '@nestjs/common';
import { ApiError } from '../../common/api-error';
import { DisconnectSignal } from '../../common/disconnect-signal.decorator';
import { VisionCheck } from '../analysis/vision-check';
import { ModelClient } from '../model/model-client';
import { createUnavailableError } from '../model/model-errors';

interface StatusResponse {
  status: 'ok';
}

@Controller()
export class HealthController {
  constructor(
    @Inject(ModelClient) private readonly model: ModelClient,
    @Inject(VisionCheck) private readonly visionCheck: VisionCheck,
  ) {}

  @Get('health')
  getHealth(): StatusResponse {
    return { status: 'ok' };
  }

  @Get('ready')
  async getReadiness(@DisconnectSignal() signal: AbortSignal): Promise<StatusResponse> {
    try {
      await this.visionCheck.callVerifiedModel(() => this.model.pingServer(signal));
      return { status: 'ok' };
    } catch (error) {
      // A load balancer expects 503 whatever the model's failure was.
      throw error instanceof ApiError
        ? createUnavailableError(error.diagnosis ?? error.message)
        : error;
    }
  }
}
