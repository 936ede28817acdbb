export * from './catalog';
export * from './contracts/analysis';
export * from './contracts/errors';
export * from './contracts/recipes';
export * from './cookbook';
export * from './diets';
export * from './recipe-text';
