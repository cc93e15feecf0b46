import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, Text } from '@/shared/components';
import { colors, layoutStyles, sizes, space } from '@/shared/theme';
import { paceWords, placeWords } from '../services/wording';

function Pace({ leadSec, type }) {
  const color = leadSec < 0 ? colors.warn : colors.good;
  return (
    <View style={layoutStyles.row}>
      {leadSec !== 0 && <Icon name={leadSec > 0 ? 'arrowUp' : 'arrowDown'} color={color} />}
      <Text variant="figureSmall" color={color} style={type.small}>
        {paceWords(leadSec)}
      </Text>
    </View>
  );
}

/** Says in words what the clock is counting. Skip lives here, where no other button turns up under a second tap. */
export function PhaseLine({ scene, paused, color, type, act }) {
  const { t } = useTranslation();
  const place = placeWords(scene);
  const phase = t(`timer.phase.${paused ? 'paused' : scene.kind}`);
  const [headline, detail] = scene.kind === 'work' && !paused ? [place ?? phase] : [phase, place];
  const skip = scene.segment.skippable ? 'skip' : scene.kind === 'waiting' && 'pass';
  return (
    <View style={styles.line}>
      <View aria-live="polite" style={styles.words}>
        <Text
          variant="figure"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.2}
          color={color}
          style={[styles.capitals, type.large]}
        >
          {headline}
        </Text>
        {detail && !(skip && scene.leadSec != null) ? (
          <Text
            variant="figureSmall"
            maxFontSizeMultiplier={1.2}
            color={colors.muted}
            style={[styles.capitals, type.small]}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      {scene.leadSec != null && <Pace leadSec={scene.leadSec} type={type} />}
      {skip && (
        <Button
          compact
          variant="secondary"
          icon="skipForward"
          label={t(`timer.${skip}`)}
          onPress={() => act({ type: skip })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.ms },
  capitals: { textTransform: 'uppercase' },
});
