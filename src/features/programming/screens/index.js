export { AssignWeekScreen } from './AssignWeekScreen';
export { LibraryScreen } from './LibraryScreen';
export { PasteTextScreen } from './PasteTextScreen';
export { WeekPlanScreen } from './WeekPlanScreen';
export { WorkoutDetailScreen } from './WorkoutDetailScreen';
export { WorkoutEditorScreen } from './WorkoutEditorScreen';
