import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Button, IconButton, Text } from '@/shared/components';
import { colors, layoutStyles, radii, sizes, space } from '@/shared/theme';
import { dismissNotice, useNotice } from '@/state';

const SHOWN_MS = 8000;
// Clears the tab bar and a screen's main button.
const BOTTOM_PX = 92;

export function NoticeBar() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const notice = useNotice();

  useEffect(() => {
    if (!notice || notice.sticky) return undefined;
    const timeout = setTimeout(() => dispatch(dismissNotice(notice.id)), SHOWN_MS);
    return () => clearTimeout(timeout);
  }, [dispatch, notice]);

  if (!notice) return null;
  const dismiss = () => dispatch(dismissNotice(notice.id));
  const act = () => {
    dismiss();
    notice.action.onPress();
  };
  return (
    <View style={[styles.layer, { bottom: BOTTOM_PX + insets.bottom }]}>
      <View style={[layoutStyles.row, styles.bar]}>
        <Text role="alert" style={layoutStyles.fill}>
          {notice.message}
        </Text>
        {notice.action && (
          <Button compact variant="quiet" accent={colors.record} label={notice.action.label} onPress={act} />
        )}
        <IconButton plain icon="x" label={t('common.dismiss')} onPress={dismiss} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.md, right: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    width: '100%',
    maxWidth: sizes.pageWidth,
    paddingLeft: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.row,
    backgroundColor: colors.raised,
  },
});
