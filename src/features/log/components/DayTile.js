import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { leadFormat } from '@core/records/formats';
import { Tappable, Text } from '@/shared/components';
import { i18n } from '@/shared/copy';
import { formatDay } from '@/shared/copy/dates';
import { colors, formatColors, radii, sizes, tint } from '@/shared/theme';

const MOST_DOTS = 3;
const UNMARKED = { sessions: 0, formats: [], records: 0, planned: 0 };

function describeDay(day, isToday, { sessions, formats, records, planned }) {
  return [
    formatDay(day, 'long'),
    isToday && i18n.t('common.today').toLowerCase(),
    sessions > 0 && i18n.t('log.sessionCount', { count: sessions }),
    ...formats.map((format) => i18n.t(`common.formats.${format}`)),
    records > 0 && i18n.t('log.recordCount', { count: records }),
    planned > 0 && i18n.t('log.plannedCount', { count: planned }),
  ]
    .filter(Boolean)
    .join(', ');
}

/** A trained day is filled, with a dot for each format; a PR adds a diamond, and a planned workout a ring. */
export const DayTile = memo(function DayTile({ day, mark = UNMARKED, isToday, onPress }) {
  const { sessions, formats, records, planned } = mark;
  const fill = sessions > 0 && tint(formatColors[leadFormat(formats.map((format) => ({ format })))], 0.16);
  return (
    <Tappable
      label={describeDay(day, isToday, mark)}
      haptic="tick"
      onPress={() => onPress(day)}
      style={[styles.tile, fill && { backgroundColor: fill }, isToday && styles.today]}
    >
      <Text variant="figureSmall" maxFontSizeMultiplier={1.3} color={fill || isToday ? undefined : colors.muted}>
        {Number(day.slice(8))}
      </Text>
      <View style={styles.marks}>
        {formats.slice(0, MOST_DOTS - (records > 0) - (planned > 0)).map((format) => (
          <View key={format} style={markStyles[format]} />
        ))}
        {records > 0 && <View style={markStyles.record} />}
        {planned > 0 && <View style={markStyles.planned} />}
      </View>
    </Tappable>
  );
});

const dot = { width: 7, height: 7, borderRadius: radii.round };

export const markStyles = StyleSheet.create({
  ...Object.fromEntries(
    Object.entries(formatColors).map(([format, backgroundColor]) => [format, { ...dot, backgroundColor }]),
  ),
  record: { ...dot, borderRadius: 1, margin: 1, backgroundColor: colors.record, transform: [{ rotate: '45deg' }] },
  planned: { ...dot, width: 8, height: 8, borderWidth: 1.5, borderColor: colors.muted },
});

const styles = StyleSheet.create({
  tile: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.target,
    borderRadius: radii.inset,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.text },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: 9 },
});
