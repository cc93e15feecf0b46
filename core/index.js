export { parseWorkoutText } from './notation/index.js';
