import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Icon, IconButton, Row } from '@/shared/components';
import { colors, radii, sizes } from '@/shared/theme';

function statusOf({ workouts, problem }, reading, t) {
  if (reading) return t('capture.reading');
  if (problem) return t(`capture.problems.${problem}`);
  if (!workouts) return t('capture.week.ready');
  return (workouts.length === 1 && workouts[0].dayLabel) || t('capture.week.found', { count: workouts.length });
}

export function WeekPictureRow({ scan, number, reading, locked, onRemove }) {
  const { t } = useTranslation();
  const color = (scan.workouts && colors.good) || (scan.problem && !reading ? colors.bad : undefined);
  const thumbnail = (
    <View aria-hidden style={styles.thumbnail}>
      {scan.picture ? (
        <Image source={{ uri: scan.picture.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="circleAlert" color={colors.bad} />
      )}
    </View>
  );
  return (
    <Row
      leading={thumbnail}
      title={t('capture.week.picture', { number })}
      detail={statusOf(scan, reading, t)}
      color={color}
      trailing={
        <IconButton plain icon="x" label={t('capture.week.remove', { number })} disabled={locked} onPress={onRemove} />
      }
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.inset,
  },
});
