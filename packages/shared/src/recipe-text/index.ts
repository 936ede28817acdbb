export { findDuration, parseDurationSeconds } from './duration';
export { scaleQuantity } from './scale-quantity';
