import { recipeRequestSchema, type RecipeResponse } from '@crisper/shared';
import {
  Controller,
  HttpCode,
  HttpStatus,
  Inject,
  Post,
  Req,
  UseGuards,
  UseInterceptors,
} from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import type { Request } from 'express';
import { DisconnectSignal } from '../../common/disconnect-signal.decorator';
import { parseRequestBody } from '../../common/validation';
import { ModelQueueInterceptor } from '../model/model-queue.interceptor';
import { RecipesService } from './recipes.service';

@Controller('recipes')
@UseGuards(ThrottlerGuard)
export class RecipesController {
  constructor(@Inject(RecipesService) private readonly recipesService: RecipesService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  @UseInterceptors(ModelQueueInterceptor)
  async suggestRecipes(
    @Req() request: Request,
    @DisconnectSignal() signal: AbortSignal,
  ): Promise<RecipeResponse> {
    const recipeRequest = parseRequestBody(request, 'application/json', recipeRequestSchema);
    return { recipes: await this.recipesService.suggestRecipes(recipeRequest, signal) };
  }
}
