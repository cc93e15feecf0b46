export { AiWeekScreen } from './AiWeekScreen';
