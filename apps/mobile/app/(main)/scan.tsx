export { ScanScreen as default } from '../../src/features/scan/capture/ScanScreen';
