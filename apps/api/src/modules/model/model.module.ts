import { Module } from '@nestjs/common';
import { ModelClient } from './model-client';
import { ModelQueue } from './model-queue';

@Module({ providers: [ModelClient, ModelQueue], exports: [ModelClient, ModelQueue] })
export class ModelModule {}
