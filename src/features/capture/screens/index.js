export { ImportWeekScreen } from './ImportWeekScreen';
export { ScanScreen } from './ScanScreen';
