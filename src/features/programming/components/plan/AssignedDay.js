import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { writeBlockHeader } from '@core/notation/write';
import { movementsOf } from '@core/programming/outline';
import { blockProblems } from '@core/records/blockProblems';
import { isTimed, leadFormat } from '@core/records/formats';
import { BoardPhoto } from '@/features/photos';
import { Badge, Card, Icon, Sheet, SwitchRow, Tappable, Text } from '@/shared/components';
import { formatDay } from '@/shared/copy/dates';
import { DayField } from '@/shared/inputs';
import { colors, formatColors, layoutStyles, sizes, space } from '@/shared/theme';
import { useWorkoutsBetween } from '@/state';
import { BlockCards } from '../BlockCards';

function BlocksPreview({ name, workout: { blocks, imageUrl } }) {
  const [open, setOpen] = useState(false);
  const timed = blocks.filter(isTimed);
  return (
    <>
      <Tappable style={[layoutStyles.row, styles.preview]} onPress={() => setOpen(true)}>
        <View style={layoutStyles.fill}>
          {(timed.length > 0 ? timed : blocks).map((block) => (
            <Text key={block.id} variant="small" numberOfLines={1}>
              <Text variant="figureSmall" color={formatColors[block.format]}>{`${writeBlockHeader(block)}  `}</Text>
              {movementsOf([block]).join(' · ') || block.note}
            </Text>
          ))}
        </View>
        <Icon name="chevronRight" size={18} color={colors.muted} />
      </Tappable>
      {open && (
        <Sheet title={name} onClose={() => setOpen(false)}>
          <BoardPhoto imageUrl={imageUrl} />
          <View tabIndex={0} style={layoutStyles.stack}>
            <BlockCards blocks={blocks} />
          </View>
        </Sheet>
      )}
    </>
  );
}

/** One day of a week that is being added: what it holds, its date, and whether it is wanted. */
export function AssignedDay({ day: { dayLabel, included, workout }, number, onChange }) {
  const { t } = useTranslation();
  const { workouts: planned } = useWorkoutsBetween(workout.date, workout.date);
  const name = dayLabel || t('programming.assign.dayNumber', { number });
  const flagged = workout.blocks.some((block) => blockProblems(block).length > 0);
  return (
    <Card accent={included ? formatColors[leadFormat(workout.blocks)] : null} style={styles.card}>
      <SwitchRow title={name} detail={workout.title} value={included} onChange={(on) => onChange({ included: on })} />
      {included && (
        <>
          <BlocksPreview name={name} workout={workout} />
          {flagged && (
            <View style={layoutStyles.wrap}>
              <Badge label={t('today.needsFix')} icon="circleAlert" color={colors.bad} />
            </View>
          )}
          <DayField
            name={t('programming.assign.dateOf', { name })}
            hint={[formatDay(workout.date, 'long'), planned.length > 0 && t('programming.assign.clash')]
              .filter(Boolean)
              .join('. ')}
            value={workout.date}
            onChange={(date) => onChange({ workout: { ...workout, date } })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.ms },
  preview: { minHeight: sizes.target, paddingHorizontal: space.xs },
});
