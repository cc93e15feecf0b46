import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { LIMITS } from '@core/limits';
import { newId } from '@/platform/ids';
import { preparePicture } from '../services/preparePicture';
import { scanPicture } from '../services/scanPicture';
import { useCancellable } from './useCancellable';

const workoutsOf = (scans) => scans.flatMap((scan) => scan.workouts ?? []);
const isUnread = (scan) => scan.picture != null && scan.workouts == null;

/**
 * A week's pictures, each `{id, picture?, workouts?, problem?}`. They are read one at a time, so each has the whole
 * wait to itself, and `onAllRead(workouts)` is called only if none failed.
 */
export function useWeekScans(onAllRead) {
  const dispatch = useDispatch();
  const [scans, setScans] = useState([]);
  const [problem, setProblem] = useState(null);
  const [preparing, setPreparing] = useState(false);
  const [readingId, setReadingId] = useState(null);
  const { running, run, cancel } = useCancellable();
  const room = LIMITS.imagesPerWeek - scans.length;

  async function pick(picker) {
    const { assets, problem: refusal } = await picker(room);
    setProblem(assets.length > room ? 'tooManyPictures' : refusal);
    setPreparing(true);
    for (const asset of assets.slice(0, room)) {
      const scan = { id: newId(), ...(await preparePicture(asset)) };
      setScans((earlier) => [...earlier, scan]);
    }
    setPreparing(false);
  }

  const read = () =>
    run(async (signal) => {
      setProblem(null);
      let latest = scans;
      for (const { id, picture } of scans.filter(isUnread)) {
        setReadingId(id);
        const outcome = await dispatch(scanPicture(picture, signal));
        if (signal.aborted) return;
        if (outcome.problem === 'offline') return setProblem('offline');
        latest = latest.map((scan) => (scan.id === id ? { id, picture, ...outcome } : scan));
        setScans(latest);
      }
      if (latest.every((scan) => scan.workouts)) onAllRead(workoutsOf(latest));
    });

  return {
    scans,
    workouts: workoutsOf(scans),
    hasUnread: scans.some(isUnread),
    hasUntried: scans.some((scan) => isUnread(scan) && !scan.problem),
    room,
    problem,
    preparing,
    reading: running,
    readingId: running ? readingId : null,
    pick,
    remove: (id) => setScans(scans.filter((scan) => scan.id !== id)),
    read,
    cancel,
  };
}
