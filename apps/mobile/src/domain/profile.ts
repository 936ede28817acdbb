import { DEFAULT_HOUSEHOLD_SIZE, type CookingStyle, type Diet } from '@crisper/shared';
import type { Timestamp } from './dates';

export const SHOPPING_FREQUENCIES = ['weekly', 'twice_weekly', 'ad_hoc'] as const;
export type ShoppingFrequency = (typeof SHOPPING_FREQUENCIES)[number];

/** What onboarding asks. */
export interface SetupAnswers {
  householdSize: number;
  shoppingFrequency: ShoppingFrequency;
  diets: Diet[];
  cookingStyle: CookingStyle;
}

export interface Profile extends SetupAnswers {
  id: string;
  avoidedIngredients: string[];
  alertsEnabled: boolean;
  /** 1 to 3. */
  alertLeadDays: number;
  /** "HH:mm". */
  alertTime: string;
  createdAt: Timestamp;
}

export const DEFAULT_SETUP_ANSWERS: SetupAnswers = {
  householdSize: DEFAULT_HOUSEHOLD_SIZE,
  shoppingFrequency: 'weekly',
  diets: [],
  cookingStyle: 'quick',
};

export function createDefaultProfile(id: string, createdAt: Timestamp): Profile {
  return {
    ...DEFAULT_SETUP_ANSWERS,
    id,
    avoidedIngredients: [],
    alertsEnabled: true,
    alertLeadDays: 2,
    alertTime: '18:00',
    createdAt,
  };
}
