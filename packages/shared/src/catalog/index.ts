export * from './food-illustration';
export * from './types';
