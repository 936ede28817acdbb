import type { RecipeRequest } from '@crisper/shared';

/** Every diet and cooking style, with foods whose usual recipes would break the diet. */
export const RECIPE_REQUESTS: RecipeRequest[] = [
  { itemNames: ['Chicken breasts', 'Peppers', 'Spinach'], diets: [], cookingStyle: 'quick' },
  {
    itemNames: ['Beef mince', 'Carrots', 'Celery'],
    diets: [],
    cookingStyle: 'batch',
    householdSize: 6,
  },
  { itemNames: ['Leeks', 'Potatoes', 'Eggs'], diets: ['vegetarian'], cookingStyle: 'batch' },
  { itemNames: ['Spinach', 'Mushrooms', 'Tomatoes'], diets: ['vegan'], cookingStyle: 'quick' },
  { itemNames: ['Bananas', 'Raspberries'], diets: ['vegan'], cookingStyle: 'adventurous' },
  { itemNames: ['Courgettes', 'Cheddar', 'Ham'], diets: ['gluten_free'], cookingStyle: 'quick' },
  { itemNames: ['Salmon', 'Broccoli', 'Potatoes'], diets: ['dairy_free'], cookingStyle: 'batch' },
  {
    itemNames: ['Tofu', 'Pak choi', 'Spring onions'],
    diets: ['vegan', 'gluten_free'],
    cookingStyle: 'adventurous',
  },
  {
    itemNames: ['Basil', 'Aubergines'],
    diets: ['vegetarian'],
    cookingStyle: 'adventurous',
    avoidedIngredients: ['nuts', 'egg'],
  },
  { itemNames: [], diets: ['gluten_free', 'dairy_free'], cookingStyle: 'quick', householdSize: 1 },
];
