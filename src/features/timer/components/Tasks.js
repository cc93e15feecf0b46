import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components';
import { colors, space } from '@/shared/theme';
import { nameOfBlock, taskWords } from '../services/wording';

function Task({ task, size, color, accent }) {
  const { work, load, extras } = taskWords(task);
  return (
    <Text variant="figure" color={color} maxFontSizeMultiplier={1.2} style={size}>
      {work}
      {load ? <Text variant="figure" color={accent} style={size}>{` ${load.replaceAll(' ', '\u00a0')}`}</Text> : null}
      {extras ? <Text variant="small">{`  ${extras}`}</Text> : null}
    </Text>
  );
}

const sameTasks = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The work of this round with its loads, the current movement first and largest, and then what comes next. */
export function Tasks({ scene, accent, type, wide }) {
  const { t } = useTranslation();
  const { kind, block, next, tasks, taskIndex } = scene;
  const now = tasks.slice(Math.max(0, taskIndex));
  const isWorking = kind === 'work';
  const hasNext = next && (next.isRest || next.tasks.length > 0) && !(isWorking && sameTasks(next.tasks, now));
  const flow = wide ? styles.across : styles.down;
  return (
    <ScrollView tabIndex={0} contentContainerStyle={[styles.list, flow]}>
      {!scene.segment.attempt && kind !== 'leadIn' && !wide && (
        <Text variant="figure" color={accent} style={type.medium}>
          {nameOfBlock(block)}
        </Text>
      )}
      {now.map((task, index) => (
        <Task key={index} task={task} accent={accent} size={index === 0 ? type.large : type.medium} />
      ))}
      {hasNext && (
        <View style={[flow, isWorking && !wide && styles.apart]}>
          <Text variant="label" style={type.label}>
            {t(scene.segment.attempt ? 'timer.next' : 'timer.first')}
          </Text>
          {(next.isRest ? [{ line: { movement: t('timer.phase.rest') } }] : next.tasks).map((task, index) =>
            isWorking ? (
              <Task key={index} task={task} color={colors.muted} accent={colors.muted} size={type.small} />
            ) : (
              <Task key={index} task={task} accent={accent} size={index === 0 ? type.large : type.medium} />
            ),
          )}
        </View>
      )}
      {block.note && !wide ? <Text variant="small">{block.note}</Text> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.sm },
  down: { gap: 2 },
  across: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'baseline', columnGap: space.lg },
  apart: { marginTop: space.sm },
});
