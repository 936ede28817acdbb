export { completeRecipes } from './complete-recipes';
export { selectTemplateRecipes } from './select-template-recipes';
export { formatItemName } from './food-names';
