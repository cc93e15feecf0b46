import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DIVISIONS } from '@core/hyrox';
import { movementLabel } from '@core/movements/index';
import { QUICK_DEFAULTS } from '@core/timer/quick';
import { ChipChoice, Field, Row, Segmented } from '@/shared/components';
import { DurationField, MovementPicker, NumberField } from '@/shared/inputs';

const MOST_ROUNDS = 999;

function MovementSetting({ label, value, onChange }) {
  const [picking, setPicking] = useState(false);
  return (
    <Field label={label}>
      <Row label={`${label}: ${movementLabel(value)}`} title={movementLabel(value)} onPress={() => setPicking(true)} />
      {picking && (
        <MovementPicker
          allowOwn
          onClose={() => setPicking(false)}
          onPick={(name) => {
            setPicking(false);
            onChange(name);
          }}
        />
      )}
    </Field>
  );
}

function DivisionSetting({ label, value, onChange }) {
  const { t } = useTranslation();
  const options = DIVISIONS.map((division) => ({ value: division, label: t(`timer.divisions.${division}`) }));
  return (
    <Field label={label}>
      <ChipChoice label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function DistanceSetting({ label, value, onChange }) {
  const { t } = useTranslation();
  const options = [false, true].map((half) => ({
    value: half,
    label: t(half ? 'timer.quick.half' : 'timer.quick.full'),
  }));
  return (
    <Field label={label}>
      <Segmented label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

const count = (min) => [NumberField, { min, max: MOST_ROUNDS }];

const INPUTS = {
  capSec: [DurationField, { step: 60, start: 600 }],
  everySec: [DurationField, { step: 15, start: 60 }],
  workSec: [DurationField, { step: 5, bare: 'seconds' }],
  restSec: [DurationField, { step: 5, min: 0, start: 60, bare: 'seconds' }],
  rounds: count(1),
  reps: count(1),
  start: count(1),
  step: count(1),
  movement: [MovementSetting],
  division: [DivisionSetting],
  half: [DistanceSetting],
};

const OWN_LABELS = { 'amrap capSec': 'length', 'strength rounds': 'sets', 'racesim half': 'distance' };

/** The fields of one format. `onChange(field, value, problem)`; `problems` are by field. */
export function QuickSettings({ format, settings, problems, onChange }) {
  const { t } = useTranslation();
  return Object.entries(QUICK_DEFAULTS[format]).map(([field, standard]) => {
    const [Input, props] = INPUTS[field];
    return (
      <Input
        key={`${format} ${field}`}
        {...props}
        label={t(`timer.quick.${OWN_LABELS[`${format} ${field}`] ?? field}`)}
        hint={standard == null ? t('timer.quick.optional') : undefined}
        value={settings[field]}
        problem={problems[field]}
        onChange={(value, problem) => onChange(field, value, problem)}
      />
    );
  });
}
