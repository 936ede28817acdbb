export { ReviewScreen as default } from '../../../src/features/scan/review/ReviewScreen';
