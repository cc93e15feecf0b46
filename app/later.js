import { useEffect, useState, useSyncExternalStore } from 'react';
import { Loading } from '@/shared/components';
import { useToday } from '@/shared/hooks/useToday';
import { useAccount, useSessionsBetween, useWorkoutsBetween } from '@/state';
import { loadLaterScreens } from './loadLaterScreens';

const LONGEST_WAIT_MS = 2000;
const RETRY_MS = 5000;

let screens = null;
const watchers = new Set();

function watch(notify) {
  watchers.add(notify);
  return () => watchers.delete(notify);
}

async function fetchScreens() {
  screens ??= await loadLaterScreens();
  watchers.forEach((notify) => notify());
}

// React.lazy would hold each screen back for Suspense's 300 ms throttle.
const useScreens = () => useSyncExternalStore(watch, () => screens);

/** Stands for a screen of laterScreens.js, and fetches that file if it is not here yet. */
export function later(name) {
  return function LaterScreen(props) {
    const Screen = useScreens()?.[name];
    const [failure, setFailure] = useState(null);
    useEffect(() => {
      if (!screens) fetchScreens().catch(setFailure);
    }, []);
    if (Screen) return <Screen {...props} />;
    if (failure) throw failure;
    return <Loading />;
  };
}

/** Stands for a part of laterScreens.js that nobody waits for: it appears once that file is here. */
export function whenHere(name) {
  return function LaterPart(props) {
    const Part = useScreens()?.[name];
    return Part ? <Part {...props} /> : null;
  };
}

/** Fetches laterScreens.js as soon as the first screen has all it needs, so that the two don't compete. */
export function Prefetch() {
  const today = useToday();
  const { status } = useAccount();
  const records = [useWorkoutsBetween(today, today), useSessionsBetween(today, today)];
  const firstScreenDone = status === 'signedOut' || records.every(({ ready }) => ready);
  useEffect(() => {
    let timeout;
    const attempt = () => fetchScreens().catch(() => (timeout = setTimeout(attempt, RETRY_MS)));
    if (firstScreenDone) attempt();
    else timeout = setTimeout(attempt, LONGEST_WAIT_MS);
    return () => clearTimeout(timeout);
  }, [firstScreenDone]);
  return null;
}
