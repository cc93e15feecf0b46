// A scan's state, in memory that the request's thread and the worker share.
const STATES = { waiting: 0, reading: 1, cancelled: 2 };

export const newProgress = () => new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));

export const markReading = (progress) => Atomics.compareExchange(progress, 0, STATES.waiting, STATES.reading);

/** Returns whether a worker had begun. */
export const markCancelled = (progress) => Atomics.exchange(progress, 0, STATES.cancelled) === STATES.reading;

export const isCancelled = (progress) => Atomics.load(progress, 0) === STATES.cancelled;
