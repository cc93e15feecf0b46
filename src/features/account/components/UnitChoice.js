import { useTranslation } from 'react-i18next';
import { UNITS } from '@core/units';
import { Field, Segmented } from '@/shared/components';

const OPTIONS = UNITS.map((unit) => ({ value: unit, label: unit }));

export function UnitChoice({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('account.fields.unit');
  return (
    <Field label={label}>
      <Segmented label={label} options={OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
