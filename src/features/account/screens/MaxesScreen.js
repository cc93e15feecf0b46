import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { maxesOnFile } from '@core/maxes';
import { MAIN_LIFTS, movementKey, movementLabel } from '@core/movements/index';
import { Button, Icon, Page, Row, Section, Text } from '@/shared/components';
import { MovementPicker } from '@/shared/inputs';
import { colors } from '@/shared/theme';
import { useMaxes, useProfile } from '@/state';
import { MaxRow } from '../components/MaxRow';
import { MaxSheet } from '../components/MaxSheet';

/** With the param `movement`, that lift's entry opens at once, and saving it goes back. */
export function MaxesScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { unit, movementMap } = useProfile();
  const onFile = maxesOnFile(useMaxes(), { movementMap });
  const asked = route.params?.movement?.trim();
  const askedLift = asked ? movementKey(asked, movementMap) : null;
  const [lift, setLift] = useState(askedLift);
  const [picking, setPicking] = useState(false);

  const otherLifts = [...onFile.keys()].filter((name) => !MAIN_LIFTS.includes(name)).sort();
  const setLifts = [...MAIN_LIFTS.filter((name) => onFile.has(name)), ...otherLifts];
  const unsetLifts = MAIN_LIFTS.filter((name) => !onFile.has(movementKey(name, movementMap)));

  function open(name) {
    setPicking(false);
    setLift(movementKey(name, movementMap));
  }

  function saved() {
    setLift(null);
    if (lift === askedLift) navigation.goBack();
  }

  return (
    <Page
      title={t('account.maxes.title')}
      footer={<Button icon="plus" label={t('account.maxes.add')} onPress={() => setPicking(true)} />}
    >
      <Text color={colors.muted}>{t('account.maxes.intro')}</Text>
      {setLifts.length > 0 && (
        <Section title={t('account.maxes.onFile')}>
          {setLifts.map((name) => (
            <MaxRow key={name} lift={name} max={onFile.get(name)} unit={unit} onPress={() => open(name)} />
          ))}
        </Section>
      )}
      {unsetLifts.length > 0 && (
        <Section title={t('account.maxes.notSet')}>
          {unsetLifts.map((name) => (
            <Row
              key={name}
              title={movementLabel(name)}
              trailing={<Icon name="plus" color={colors.muted} />}
              onPress={() => open(name)}
            />
          ))}
        </Section>
      )}
      {picking && <MovementPicker allowOwn onPick={open} onClose={() => setPicking(false)} />}
      {lift != null && <MaxSheet lift={lift} onSaved={saved} onClose={() => setLift(null)} />}
    </Page>
  );
}
