import { useTranslation } from 'react-i18next';
import { formatClock } from '@core/clock';
import { sumOf } from '@core/numbers';
import { raceLegs } from '@core/scores/raceLegs';
import { Bars } from '@/shared/charts/Bars';
import { Section, Text } from '@/shared/components';
import { tint } from '@/shared/theme';
import { accentOf, describePart } from '../../services/words';

const FEWEST_BARS = 2;
const ORDINARY_OPACITY = 0.55;

export const hasChart = ({ result }) =>
  [result.splitsSec, result.intervalReps].some((list) => list?.length >= FEWEST_BARS);

/** A block's splits, or its reps in each interval, with the best one lit. In a race the runs are lit. */
export function SplitsChart({ part, isOnlyPart }) {
  const { t } = useTranslation();
  const { splitsSec, intervalReps } = part.result;
  const kind = intervalReps?.length >= FEWEST_BARS ? 'reps' : 'splits';
  const [values, write] = kind === 'reps' ? [intervalReps, String] : [splitsSec, formatClock];
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const best = kind === 'reps' ? high : low;
  const legs = kind === 'splits' && raceLegs(part.group, part.result);
  const timeIn = (isRun) => formatClock(sumOf(legs, (leg) => (leg.isRun === isRun ? leg.sec : 0)));
  const accent = accentOf(part.group);
  const title = [t(`results.charts.${kind}.title`), !isOnlyPart && describePart(part).title]
    .filter(Boolean)
    .join(' · ');
  const bars = values.map((value, index) => ({
    label: String(index + 1),
    value,
    color: (legs ? legs[index].isRun : value === best) ? accent : tint(accent, ORDINARY_OPACITY),
  }));
  return (
    <Section title={title}>
      <Bars bars={bars} label={title} formatValue={write} />
      <Text variant="small" centered>
        {legs
          ? t('results.charts.race', { runs: timeIn(true), stations: timeIn(false) })
          : t(`results.charts.${kind}.range`, { low: write(low), high: write(high) })}
      </Text>
    </Section>
  );
}
