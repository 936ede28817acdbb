export { SavedRecipesScreen as default } from '../../src/features/recipes/SavedRecipesScreen';
