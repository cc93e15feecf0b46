import { useMemo } from 'react';
import { PanResponder } from 'react-native';

const CLAIM_PX = 12;
const SWIPE_PX = 40;

/** Props for a View that calls `onStep(1)` on a swipe to the left and `onStep(-1)` on one to the right. */
export function useSwipe(onStep) {
  return useMemo(
    () =>
      PanResponder.create({
        // Only a clearly sideways drag, so that taps reach the days and the page still scrolls.
        onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => Math.abs(dx) > Math.max(CLAIM_PX, 2 * Math.abs(dy)),
        onPanResponderTerminationRequest: () => false,
        onPanResponderRelease: (_, { dx }) => Math.abs(dx) > SWIPE_PX - CLAIM_PX && onStep(dx < 0 ? 1 : -1),
      }).panHandlers,
    [onStep],
  );
}
