import { nextMax } from '@core/maxes';
import { newId } from '@/platform/ids';
import { saveMax } from '@/state';

/** Files a max that the athlete typed. `onFile` is `{ maxes, movementMap }`. */
export const enterMax = (onFile, { movement, kg, unit }) =>
  saveMax(nextMax(onFile, { movement, oneRmKg: kg, unit, source: 'entered' }, { id: newId(), now: Date.now() }));
