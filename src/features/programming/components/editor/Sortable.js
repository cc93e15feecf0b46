import { useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { dropIndex } from '@core/programming/lists';
import { buzz } from '@/platform/haptics';
import { Icon } from '@/shared/components';
import { colors, radii, sizes } from '@/shared/theme';

function Grip({ index, drag }) {
  // The grip claims the touch at once, before the page can take it for a scroll.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => drag.lift(index))
    .onUpdate(({ translationY }) => drag.follow(index, translationY))
    .onEnd(({ translationY }, finished) => drag.drop(index, finished ? translationY : 0));
  return (
    <GestureDetector gesture={pan}>
      <View aria-hidden collapsable={false} testID="grip" style={styles.grip}>
        <Icon name="gripVertical" size={20} color={colors.muted} />
      </View>
    </GestureDetector>
  );
}

function shiftOf(index, { from, to, height }) {
  if (index > from && index <= to) return -height;
  return index < from && index >= to ? height : 0;
}

/**
 * Rows that are reordered by dragging a grip. `renderRow(index, grip)` draws one, and its spacing is its own.
 * The grip is for thumbs only, so every row also needs a Move up and a Move down.
 */
export function Sortable({ keys, renderRow, onMove }) {
  const [offset] = useState(() => new Animated.Value(0));
  const [heights] = useState(() => new Map());
  const [held, setHeld] = useState(null);
  const heightsInOrder = () => keys.map((key) => heights.get(key));

  const drag = {
    lift(from) {
      buzz('light');
      offset.setValue(0);
      setHeld({ from, to: from, height: heights.get(keys[from]) });
    },
    follow(from, distance) {
      const to = dropIndex(heightsInOrder(), from, distance);
      offset.setValue(distance);
      setHeld((current) => (!current || current.to === to ? current : { ...current, to }));
    },
    drop(from, distance) {
      const to = dropIndex(heightsInOrder(), from, distance);
      offset.setValue(0);
      setHeld(null);
      if (to !== from) onMove(from, to);
    },
  };

  return (
    <View>
      {keys.map((key, index) => {
        const lifted = held?.from === index;
        const translateY = lifted ? offset : held ? shiftOf(index, held) : 0;
        return (
          <Animated.View
            key={key}
            style={[lifted && styles.lifted, { transform: [{ translateY }] }]}
            onLayout={({ nativeEvent }) => heights.set(key, nativeEvent.layout.height)}
          >
            {renderRow(index, keys.length > 1 && <Grip index={index} drag={drag} />)}
          </Animated.View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grip: {
    width: sizes.target,
    minHeight: sizes.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  lifted: { zIndex: 1, borderRadius: radii.inset, backgroundColor: colors.raised },
});
