import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '@core/clock';
import { writeBlockHeader } from '@core/notation/write';
import { blockLetter } from '@core/programming/outline';
import { raceOf } from '@core/programming/race';
import { isTimed } from '@core/records/formats';
import { Disc, Text } from '@/shared/components';
import { formatColors, layoutStyles, space } from '@/shared/theme';

function remarksOn(block, index, t) {
  const race = block.format === 'racesim' && raceOf(block);
  return [
    race && t(`timer.divisions.${race.division}`),
    block.linked && index > 0 && t('programming.block.linked'),
    block.rotate && block.lines.length > 1 && t('programming.block.inTurn'),
    block.teamSize > 1 && t('programming.block.team', { count: block.teamSize }),
    block.scoreType && t('programming.block.scoredBy', { score: t(`programming.scoreTypes.${block.scoreType}`) }),
    block.restAfterSec > 0 && t('programming.block.restAfter', { time: formatClock(block.restAfterSec) }),
  ].filter(Boolean);
}

// A long header wraps at its commas, never inside "21-15-9".
function Clock({ header, accent }) {
  return (
    <View accessible style={styles.clock}>
      {header.match(/[^,]+(, )?/g).map((part, at) => (
        <Text key={at} variant="figureSmall" color={accent} style={styles.part}>
          {part}
        </Text>
      ))}
    </View>
  );
}

/** A block's letter, title and clock. `index` is its place among the timed blocks. */
export function BlockHeading({ block, index, style, children }) {
  const { t } = useTranslation();
  const accent = formatColors[block.format];
  const timed = isTimed(block);
  const letter = blockLetter(index ?? 0);
  const hasTitle = timed && Boolean(block.title) && block.title.toUpperCase() !== letter;
  const remarks = timed ? remarksOn(block, index, t) : [];
  return (
    <View style={[styles.heading, style]}>
      <Disc size={36} color={accent} {...(timed ? { label: letter } : { icon: 'fileText' })} />
      <View style={layoutStyles.fill}>
        {hasTitle && <Text variant="label">{block.title}</Text>}
        {timed ? (
          <Clock header={writeBlockHeader(block)} accent={accent} />
        ) : (
          <Text variant="strong">{block.title || t('common.formats.note')}</Text>
        )}
        {remarks.length > 0 && <Text variant="small">{remarks.join(' · ')}</Text>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.ms },
  clock: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { flexShrink: 1 },
});
