import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { markCancelled, newProgress } from './progress.js';
import { scanRefusal } from './refusals.js';

const THREADS_PER_WORKER = 2;
const MAX_WORKERS = 4;
// As many as one worker reads within the 20 s that the app waits.
const PLACES_PER_WORKER = 8;
// A worker holds about half a gigabyte, so it goes when a class has left.
const IDLE_MS = 10 * 60 * 1000;
// On Linux, other calls get the processor first.
const NICENESS = 5;

/** Reads pictures off the request thread. No worker starts until the first scan. */
export function createScanner({ cores = availableParallelism(), placesPerWorker = PLACES_PER_WORKER } = {}) {
  const workers = Math.min(MAX_WORKERS, Math.max(1, Math.floor(cores / THREADS_PER_WORKER)));
  const underWay = new Map();
  let pool;

  const startPool = () =>
    new Piscina({
      filename: new URL('worker.js', import.meta.url).href,
      name: 'scan',
      minThreads: 0,
      maxThreads: workers,
      idleTimeout: IDLE_MS,
      niceIncrement: NICENESS,
      workerData: { threads: Math.min(cores, THREADS_PER_WORKER) },
    });

  function requirePlace() {
    if (underWay.size >= workers * placesPerWorker) throw scanRefusal('scannerBusy');
  }

  /** Resolves to `{text, jpeg}`. Aborting `signal` gives up the scan's place. */
  async function read(bytes, signal) {
    if (signal.aborted) throw scanRefusal('cancelled');
    requirePlace();
    pool ??= startPool();
    const progress = newProgress();
    const dequeue = new AbortController();
    // Piscina would kill a worker that has begun, models and all, so that one is asked to stop instead.
    const cancel = () => markCancelled(progress) || dequeue.abort();
    signal.addEventListener('abort', cancel);
    const outcome = pool.run({ bytes, progress }, { signal: dequeue.signal });
    underWay.set(outcome, cancel);
    try {
      const { refusal, text, jpeg } = await outcome;
      if (refusal) throw scanRefusal(refusal);
      return { text, jpeg: Buffer.from(jpeg) };
    } catch (error) {
      throw dequeue.signal.aborted ? scanRefusal('cancelled') : error;
    } finally {
      underWay.delete(outcome);
    }
  }

  async function stop() {
    for (const cancel of underWay.values()) cancel();
    await Promise.allSettled(underWay.keys());
    await pool?.destroy();
  }

  return { requirePlace, read, stop };
}
