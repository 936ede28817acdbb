import { Module } from '@nestjs/common';
import { AnalysisModule } from '../analysis/analysis.module';
import { ModelModule } from '../model/model.module';
import { HealthController } from './health.controller';

@Module({ imports: [AnalysisModule, ModelModule], controllers: [HealthController] })
export class HealthModule {}
