export { CueSettings } from './components/CueSettings';
export { useStartTimer } from './hooks/useStartTimer';
export const TimerHost = () => null;
