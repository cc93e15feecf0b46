export { useAttempts, useLiftHistory, usePersonalRecords } from './hooks';
