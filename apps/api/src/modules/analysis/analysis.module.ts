import { Module } from '@nestjs/common';
import { ModelModule } from '../model/model.module';
import { AnalysisController } from './analysis.controller';
import { AnalysisService } from './analysis.service';
import { VisionCheck } from './vision-check';

@Module({
  imports: [ModelModule],
  controllers: [AnalysisController],
  providers: [AnalysisService, VisionCheck],
  exports: [VisionCheck],
})
export class AnalysisModule {}
