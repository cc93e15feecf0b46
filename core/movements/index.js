const plain = (name) => name.trim().toLowerCase();

export const MUSCLES = [
  'chest',
  'shoulders',
  'biceps',
  'triceps',
  'forearms',
  'traps',
  'lats',
  'upperBack',
  'lowerBack',
  'abs',
  'obliques',
  'hipFlexors',
  'glutes',
  'quads',
  'hamstrings',
  'calves',
];
export const MODALITIES = ['weightlifting', 'gymnastics', 'cardio'];

export const findMovement = () => null;
export const movementKey = (name, movementMap = {}) => movementMap[plain(name)] ?? plain(name);
export const liftOf = movementKey;
export const movementLabel = (name) => name.charAt(0).toUpperCase() + name.slice(1);
export const searchMovements = () => [];
