import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { daysApart, daysBetween, shiftDay, weekRange } from '@core/days';
import { useReschedule } from '@/features/today';
import { Button, ChipChoice, Sheet, Text } from '@/shared/components';
import { formatDay, nameOfDay } from '@/shared/copy/dates';
import { useToday } from '@/shared/hooks/useToday';
import { DayField } from '@/shared/inputs';
import { layoutStyles } from '@/shared/theme';
import { useProfile } from '@/state';

const NEAR_WEEKS = [-1, 1, 2];

/** Moves or copies one workout to another day or, given the first day of their `week`, several to another week. */
export function RescheduleSheet({ workouts, movable = workouts, week, onDone, onClose }) {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart } = useProfile();
  const reschedule = useReschedule();
  const origin = week ?? workouts[0].date;
  const [chosen, setChosen] = useState(week ? shiftDay(week, 7) : shiftDay(today, origin === today ? 1 : 0));

  const target = week ? weekRange(chosen, weekStart).from : chosen;
  const near = week ? NEAR_WEEKS.map((count) => shiftDay(week, count * 7)) : daysBetween(today, shiftDay(today, 6));
  const nameOf = (day) => (week ? formatDay(day, 'short') : nameOfDay(day, today));
  const label = t(week ? 'programming.week.targetWeek' : 'programming.week.target');

  function apply(action, messageKey) {
    const where = week ? t('programming.week.weekOf', { day: nameOf(target) }) : formatDay(target);
    reschedule[action](
      action === 'move' ? movable : workouts,
      daysApart(origin, target),
      t(messageKey, { target: where }),
    );
    onClose();
    onDone?.(target);
  }

  const footer = (
    <View style={layoutStyles.columns}>
      <Button
        variant="secondary"
        icon="copy"
        label={t('programming.week.copy')}
        style={layoutStyles.fill}
        onPress={() => apply('copy', 'programming.week.copied')}
      />
      <Button
        label={t('programming.week.move')}
        disabled={target === origin || movable.length === 0}
        style={layoutStyles.fill}
        onPress={() => apply('move', 'programming.week.moved')}
      />
    </View>
  );
  return (
    <Sheet
      title={t(week ? 'programming.week.rescheduleWeek' : 'programming.detail.reschedule')}
      footer={footer}
      onClose={onClose}
    >
      <DayField label={label} value={chosen} onChange={setChosen} />
      <ChipChoice
        label={label}
        options={near.map((day) => ({ value: day, label: nameOf(day) }))}
        value={target}
        onChange={setChosen}
      />
      {movable.length < workouts.length && <Text variant="small">{t('programming.week.doneStay')}</Text>}
    </Sheet>
  );
}
