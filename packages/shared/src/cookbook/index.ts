export { selectTemplateRecipes } from './select-template-recipes';
