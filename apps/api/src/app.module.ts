import { Module, type DynamicModule } from '@nestjs/common';
import { minutes, ThrottlerModule } from '@nestjs/throttler';
import { LoggerModule } from 'nestjs-pino';
import type { Logger } from 'pino';
import { SETTINGS, type Settings } from './config/settings';
import { AnalysisModule } from './modules/analysis/analysis.module';
import { HealthModule } from './modules/health/health.module';
import { RecipesModule } from './modules/recipes/recipes.module';

@Module({ imports: [AnalysisModule, HealthModule, RecipesModule] })
export class AppModule {
  static forRoot(settings: Settings, logger: Logger): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [
        // `createApp` installs the request logger ahead of the JSON parser, to log its errors too.
        LoggerModule.forRoot({ pinoHttp: { logger }, useExisting: true }),
        ThrottlerModule.forRoot([{ ttl: minutes(1), limit: settings.RATE_LIMIT_PER_MINUTE }]),
      ],
      providers: [{ provide: SETTINGS, useValue: settings }],
      exports: [SETTINGS],
    };
  }
}
