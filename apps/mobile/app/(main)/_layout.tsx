export { MainLayout as default } from '../../src/root/MainLayout';

// A deep link opens its screen with the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
