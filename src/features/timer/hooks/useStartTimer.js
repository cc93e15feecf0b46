import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';
import { newRun } from '@core/timer/run';
import { newId } from '@/platform/ids';
import { setLocal } from '@/state';

/** Returns `start(workout, { blockId })`, which begins the lead-in and opens the Timer. */
export function useStartTimer() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return (workout, { blockId } = {}) => {
    dispatch(setLocal('run', newRun(workout, { id: newId(), now: Date.now(), blockId })));
    navigation.navigate('Timer');
  };
}
