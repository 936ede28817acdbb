export { CookingScreen as default } from '../../src/features/cooking/CookingScreen';
