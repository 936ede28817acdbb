import type { RecipeSuggestion } from '@crisper/shared';
import type { Timestamp } from '../dates';

export interface Recipe extends RecipeSuggestion {
  id: string;
  usesItemIds: string[];
  saved: boolean;
  createdAt: Timestamp;
}
