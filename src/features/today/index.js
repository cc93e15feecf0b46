export { WorkoutCard } from './components/WorkoutCard';
export { usePlan } from './hooks/usePlan';
export { useReschedule } from './hooks/useReschedule';
