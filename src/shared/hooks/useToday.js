import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { localDay } from '@core/days';

const currentDay = () => localDay(Date.now());

function onNewDay(notify) {
  let timeout;
  const aimAtMidnight = () => {
    clearTimeout(timeout);
    timeout = setTimeout(recheck, new Date().setHours(24, 0, 0, 0) - Date.now());
  };
  const recheck = () => {
    notify();
    aimAtMidnight();
  };
  aimAtMidnight();
  const wake = AppState.addEventListener('change', recheck);
  return () => {
    clearTimeout(timeout);
    wake?.remove();
  };
}

/** The local day, kept right through midnight and a night in the background. */
export const useToday = () => useSyncExternalStore(onNewDay, currentDay);
