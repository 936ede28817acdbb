export { RecipeScreen as default } from '../../../src/features/recipes/RecipeScreen';
