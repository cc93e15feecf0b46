import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Section, SwitchRow } from '@/shared/components';
import { updateProfile, useProfile } from '@/state';

export function CueSettings() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { cues } = useProfile();
  return (
    <Section title={t('timer.cues.title')}>
      {Object.entries(cues).map(([kind, on]) => (
        <SwitchRow
          key={kind}
          title={t(`timer.cues.${kind}`)}
          value={on}
          onChange={(value) => dispatch(updateProfile({ cues: { ...cues, [kind]: value } }))}
        />
      ))}
    </Section>
  );
}
