import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { IconButton } from '@/shared/components';
import { layoutStyles, space } from '@/shared/theme';
import { layOut, moveBy, stepIn, WHOLE_PHOTO, zoomBy } from '../services/viewport';

function useZoomGesture(layout, zoomed, setView) {
  return useMemo(() => {
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        setView((view) => zoomBy(view, scaleChange, layout, { x: focalX, y: focalY })),
      );
    // Until the photo is zoomed, a drag belongs to the page.
    const drag = Gesture.Pan()
      .runOnJS(true)
      .enabled(zoomed)
      .onChange(({ changeX, changeY }) => setView((view) => moveBy(view, changeX, changeY, layout)));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(space.sm)
      .onStart(({ x, y }) =>
        setView((view) => (view.zoom > 1 ? WHOLE_PHOTO : zoomBy(view, stepIn(view, layout), layout, { x, y }))),
      );
    return Gesture.Race(Gesture.Simultaneous(pinch, drag), tap);
  }, [layout, zoomed, setView]);
}

/** Fills `frame` with a photo that can be pinched, tapped or stepped closer, and then dragged. */
export function ZoomFrame({ photo, frame }) {
  const { t } = useTranslation();
  const [view, setView] = useState(WHOLE_PHOTO);
  const layout = useMemo(() => layOut(photo, frame), [photo, frame]);
  const zoomed = view.zoom > 1;
  const gesture = useZoomGesture(layout, zoomed, setView);

  // Sized rather than scaled, so that the photo is drawn sharp at every zoom.
  const width = layout.width * view.zoom;
  const height = layout.height * view.zoom;
  const place = { width, height, left: (frame.width - width) / 2 + view.x, top: (frame.height - height) / 2 + view.y };
  return (
    <GestureHandlerRootView style={layoutStyles.fill}>
      <GestureDetector gesture={gesture} touchAction={zoomed ? 'none' : 'pan-y'}>
        <View accessible role="img" aria-label={t('capture.photo.name')} collapsable={false} style={layoutStyles.fill}>
          <View aria-hidden style={[styles.photo, place]}>
            <Image source={photo.source} resizeMethod="none" style={layoutStyles.fill} />
          </View>
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {zoomed && (
          <IconButton
            icon="zoomOut"
            label={t('capture.photo.zoomOut')}
            onPress={() => setView(zoomBy(view, 1 / 2, layout))}
          />
        )}
        <IconButton
          icon="zoomIn"
          label={t('capture.photo.zoomIn')}
          disabled={view.zoom >= layout.maxZoom}
          onPress={() => setView(zoomBy(view, stepIn(view, layout), layout))}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', pointerEvents: 'none' },
  buttons: { position: 'absolute', right: space.sm, bottom: space.sm, gap: space.sm, pointerEvents: 'box-none' },
});
