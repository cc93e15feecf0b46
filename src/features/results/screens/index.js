export { LogResultScreen } from './LogResultScreen';
export { ResultEntryScreen } from './ResultEntryScreen';
export { SessionReviewScreen } from './SessionReviewScreen';
