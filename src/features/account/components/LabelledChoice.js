import { useTranslation } from 'react-i18next';
import { UNITS } from '@core/units';
import { Field, Segmented } from '@/shared/components';

const UNIT_CHOICES = UNITS.map((unit) => ({ value: unit, label: unit }));

export const LabelledChoice = (props) => (
  <Field label={props.label}>
    <Segmented {...props} />
  </Field>
);

export function UnitChoice(props) {
  const { t } = useTranslation();
  return <LabelledChoice label={t('account.fields.unit')} options={UNIT_CHOICES} {...props} />;
}
