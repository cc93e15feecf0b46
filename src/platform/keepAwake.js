import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { createTurns } from './inTurn';

const inTurn = createTurns();

/** Keeps the screen on until the returned function is called. */
export function keepScreenAwake(tag) {
  const hold = () => inTurn(() => activateKeepAwakeAsync(tag));
  // A browser drops its lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && hold());
  hold();
  return () => {
    subscription.remove();
    inTurn(() => deactivateKeepAwake(tag));
  };
}
