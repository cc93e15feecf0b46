export { DayField } from './DayField';
export { DurationField } from './DurationField';
export { MovementPicker } from './MovementPicker';
export { NumberField } from './NumberField';
export { WeightField } from './WeightField';
