import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { movementLabel } from '@core/movements/index';
import { Button, Sheet } from '@/shared/components';
import { NumberField, WeightField } from '@/shared/inputs';
import { useAthlete } from '@/state';

const MOST_REPS = 999;

export function SetSheet({ row, accent, act, onClose }) {
  const { t } = useTranslation();
  const athlete = useAthlete();
  const { index, set, load } = row;
  const unit = set.unit ?? load?.unit ?? athlete.unit;
  const [weight, setWeight] = useState({ value: set.kg || null });
  const [reps, setReps] = useState({ value: set.reps || null });
  const isMeasured = [set.distanceM, set.calories, set.durationSec].some((amount) => amount != null);

  function save() {
    act({ type: 'correct', index, reps: reps.value ?? 0, kg: weight.value ?? 0, unit });
    onClose();
  }

  return (
    <Sheet
      title={`${t('timer.sets.set', { number: index + 1 })}: ${movementLabel(set.movement)}`}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          accent={accent}
          disabled={Boolean(weight.problem || reps.problem)}
          onPress={save}
        />
      }
    >
      <WeightField
        label={t('timer.sets.weight')}
        kg={weight.value}
        unit={unit}
        problem={weight.problem}
        onChange={(value, problem) => setWeight({ value, problem })}
      />
      {!isMeasured && (
        <NumberField
          label={t('timer.sets.reps')}
          value={reps.value}
          max={MOST_REPS}
          problem={reps.problem}
          onChange={(value, problem) => setReps({ value, problem })}
        />
      )}
    </Sheet>
  );
}
