import { memo } from 'react';
import { shiftRange } from '@core/statistics/index';
import { useSessionsBetween, useWorkoutsBetween } from '@/state';

/** Reads ahead whatever one more step would show, so that the step paints whole. It draws nothing. */
export const NeighbourLoader = memo(function NeighbourLoader({ range }) {
  const month = { ...range, scale: 'month' };
  const { to } = shiftRange(month, 1);
  useSessionsBetween(shiftRange(month, -2).from, to);
  useWorkoutsBetween(shiftRange(month, -1).from, to);
  return null;
});
