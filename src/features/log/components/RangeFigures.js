import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatTonnage } from '@core/statistics/index';
import { FigureStrip, Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { countChange, formatTrainingTime, percentChange } from '../services/words';

const FIGURES = [
  { label: 'log.sessions', field: 'sessions', format: String, change: countChange },
  { label: 'log.time', field: 'timeSec', format: (sec, _, t) => formatTrainingTime(sec, t), change: percentChange },
  { label: 'log.tonnage', field: 'tonnageKg', format: formatTonnage, change: percentChange },
];

/** Sessions, time and tonnage, each against the range before. Less is not red: a light week is often the plan. */
export function RangeFigures({ log: { range, compared, totals, totalsBefore }, unit }) {
  const { t } = useTranslation();
  const comparable = totalsBefore.sessions > 0;
  const figures = FIGURES.map(({ label, field, format, change }) => {
    const note = comparable ? change(totals[field], totalsBefore[field], t) : null;
    const isUp = totals[field] > totalsBefore[field] && note !== t('log.same');
    return { label: t(label), value: format(totals[field], unit, t), note, noteColor: isUp ? colors.good : undefined };
  });
  const before = t(`log.${compared.partial ? 'partBefore' : 'before'}.${range.scale}`);
  return (
    <View style={styles.figures}>
      <FigureStrip figures={figures} />
      <Text variant="caption" centered>
        {t(comparable ? 'log.against' : 'log.againstNothing', { before })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: space.xs },
});
