export { completeRecipes } from './complete-recipes';
export { selectTemplateRecipes } from './select-template-recipes';
