export { HistorySearchScreen } from './HistorySearchScreen';
export { LogScreen } from './LogScreen';
