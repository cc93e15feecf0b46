export { heaviestLifts, mixBy, mixOf, totalsOf, trainedValues, workBetween } from './figures.js';
export { createLedger } from './ledger.js';
export { comparedRange, holds, partsOfRange, rangeAround, shiftRange } from './ranges.js';
export { attemptsAt, liftHistoryOn, personalRecords, recordsOn } from './records.js';
export { estimatedMaxKg, formatEstimate, formatTonnage, sessionTonnageKg, setTonnageKg } from './sets.js';
export { SUMMARY_VERSION, asResult, inTrainingOrder, summarizeSession } from './summary.js';
export { sessionDurationSec } from './time.js';
export { NO_FILTER, isFiltering, narrowedSession, workIn } from './work.js';
