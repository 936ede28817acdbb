export { RecipesScreen as default } from '../../../src/features/recipes/RecipesScreen';
