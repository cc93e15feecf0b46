export { QuickTimerScreen } from './QuickTimerScreen';
export { TimerScreen } from './TimerScreen';
