export { GroceryScreen as default } from '../../../src/features/grocery/GroceryScreen';
