import {
  analysisOptionsSchema,
  recipeRequestSchema,
  selectTemplateRecipes,
  type RawDetectedItem,
  type StorageArea,
} from '@crisper/shared';
import { BOX_SCALE, type ReplyItem } from '../../apps/api/src/modules/analysis/analysis-reply';
import { APPLE_AND_MILK_ITEMS, DEMO_FRIDGE_ITEMS } from '../fixtures/demo-fridge';
import type { CompletionRequest } from './completion-request';

const ITEMS_BY_STORAGE_AREA: Record<StorageArea, RawDetectedItem[]> = {
  fridge: DEMO_FRIDGE_ITEMS,
  produce_drawer: APPLE_AND_MILK_ITEMS,
};

/** Returns what a model would write: fixed items for a scan, and template recipes for recipes. */
export function createFixtureReply({ taskName, userText }: CompletionRequest): object {
  const data: unknown = JSON.parse(userText);
  switch (taskName) {
    case 'detected_items': {
      const { storageArea } = analysisOptionsSchema.parse(data);
      return { items: ITEMS_BY_STORAGE_AREA[storageArea].map(convertToReplyItem) };
    }
    case 'recipes':
      return { recipes: selectTemplateRecipes(recipeRequestSchema.parse(data)) };
    default:
      return {};
  }
}

function convertToReplyItem({ boundingBox, ...item }: RawDetectedItem): ReplyItem {
  if (!boundingBox) return item;
  const { x, y, width, height } = boundingBox;
  const scale = (fraction: number): number => Math.round(fraction * BOX_SCALE);
  return { ...item, box: [scale(x), scale(y), scale(x + width), scale(y + height)] };
}
