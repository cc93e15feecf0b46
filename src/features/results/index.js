export { LiftInsight } from './components/LiftInsight';
