export { HistoryScreen as default } from '../../src/features/items/HistoryScreen';
