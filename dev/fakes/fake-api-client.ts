import {
  selectTemplateRecipes,
  type RawDetectedItem,
  type RecipeSuggestion,
} from '@crisper/shared';
import { APPLE_AND_MILK_ITEMS } from '../fixtures/demo-fridge';
import { addApiFaults, type FaultyApiClient } from './api-faults';

export interface FakeApiClient extends FaultyApiClient {
  replies: {
    items: RawDetectedItem[];
    /** When undefined, the templates answer in the model's name. */
    recipes: RecipeSuggestion[] | undefined;
  };
}

export function createFakeApiClient(): FakeApiClient {
  const replies: FakeApiClient['replies'] = { items: APPLE_AND_MILK_ITEMS, recipes: undefined };
  return {
    replies,
    ...addApiFaults({
      analysePhotos: async () => ({ ok: true, data: { items: replies.items } }),
      async suggestRecipes(request) {
        const recipes =
          replies.recipes ??
          selectTemplateRecipes(request).map((recipe) => ({ ...recipe, source: 'model' as const }));
        return { ok: true, data: { recipes } };
      },
    }),
  };
}
