export { CueSettings } from './components/CueSettings';
export { TimerHost } from './components/TimerHost';
export { useStartTimer } from './hooks/useStartTimer';
