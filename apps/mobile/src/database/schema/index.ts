export * from './alerts';
export * from './cooking';
export * from './grocery';
export * from './items';
export * from './profiles';
export * from './progress';
export * from './recipes';
export * from './scans';
