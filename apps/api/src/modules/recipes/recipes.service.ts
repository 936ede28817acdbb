import {
  completeRecipes,
  fitsRestrictions,
  RECIPE_COUNT,
  type RecipeRequest,
  type RecipeSuggestion,
} from '@crisper/shared';
import { Inject, Injectable } from '@nestjs/common';
import { ApiError } from '../../common/api-error';
import { ModelClient } from '../model/model-client';
import { createRecipePrompt } from './recipe-prompt';
import {
  convertReplyRecipe,
  MAX_RECIPES_TOKEN_COUNT,
  recipeGenerationSchema,
  recipeReplySchema,
} from './recipe-reply';

@Injectable()
export class RecipesService {
  constructor(@Inject(ModelClient) private readonly model: ModelClient) {}

  async suggestRecipes(request: RecipeRequest, signal: AbortSignal): Promise<RecipeSuggestion[]> {
    // An item that breaks the restrictions would only lead the model to recipes that are rejected.
    const itemNames = [...new Set(request.itemNames)].filter((name) =>
      fitsRestrictions(name, request),
    );
    const usableRequest = { ...request, itemNames };
    const task = {
      name: 'recipes',
      prompt: createRecipePrompt(usableRequest),
      generationSchema: recipeGenerationSchema,
      replySchema: recipeReplySchema,
      maxTokenCount: MAX_RECIPES_TOKEN_COUNT,
      // High enough that Regenerate gives other ideas.
      temperature: 0.7,
    };
    const reply = await this.model.generateReply(task, signal);
    const modelRecipes = reply.recipes.map((recipe) => convertReplyRecipe(recipe, itemNames));
    const recipes = completeRecipes(modelRecipes, usableRequest);
    if (recipes.length < RECIPE_COUNT) {
      throw new ApiError(
        'model_refusal',
        `Only ${recipes.length} of ${RECIPE_COUNT} recipes fit. Remove common words from avoidedIngredients.`,
      );
    }
    return recipes;
  }
}
