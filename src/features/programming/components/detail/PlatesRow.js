import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { BARS, barLoadsBetween, HEAVIEST_BAR_KG, PLATES, platesPerSide } from '@core/programming/plates';
import { formatWeight, weightIn } from '@core/units';
import { Field, Icon, Row, Segmented, Sheet, Tappable, Text } from '@/shared/components';
import { colors, formatColors, layoutStyles, sizes } from '@/shared/theme';
import { setLocal, useLocal } from '@/state';

const BAR_CHOICE = 'barChoice';
const PLATE_PX = { tallest: 34, shortest: 12, wide: 7 };
const { strength: blue, racesim: yellow, emom: green, amrap: red } = formatColors;
// The colours of competition plates, in the order of PLATES.
const PLATE_COLORS = {
  kg: [blue, yellow, green, colors.text, red, colors.muted],
  lb: [blue, yellow, green, colors.muted, colors.text, blue, green],
};

function BarEnd({ plates, unit }) {
  const lookOf = (plate) => ({
    backgroundColor: PLATE_COLORS[unit][PLATES[unit].indexOf(plate)],
    height: PLATE_PX.shortest + (PLATE_PX.tallest - PLATE_PX.shortest) * Math.min(1, (2 * plate) / PLATES[unit][0]),
  });
  return (
    <View aria-hidden style={styles.barEnd}>
      <View style={styles.sleeve} />
      {plates.map((plate, at) => (
        <View key={at} style={[styles.plate, lookOf(plate)]} />
      ))}
      <View style={styles.sleeve} />
    </View>
  );
}

function platesInWords(loading, t) {
  if (!loading) return t('programming.plates.tooLight');
  if (loading.plates.length === 0) return t('programming.plates.emptyBar');
  return t('programming.plates.perSide', { plates: loading.plates.join(' + ') });
}

function PlatesSheet({ load, unit, barIndex, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const bars = BARS[unit].map((bar, value) => ({ value, label: `${bar} ${unit}` }));
  return (
    <Sheet title={t('programming.plates.title')} onClose={onClose}>
      <Field label={t('programming.plates.bar')}>
        <Segmented
          label={t('programming.plates.bar')}
          options={bars}
          value={barIndex}
          onChange={(index) => dispatch(setLocal(BAR_CHOICE, { index }))}
        />
      </Field>
      {barLoadsBetween(load.kg, load.barHighKg ?? load.kg, unit).map((kg) => {
        const loading = platesPerSide(kg, unit, BARS[unit][barIndex]);
        return (
          <Row
            key={kg}
            title={formatWeight(kg, unit)}
            detail={platesInWords(loading, t)}
            trailing={<BarEnd plates={loading?.plates ?? []} unit={unit} />}
          />
        );
      })}
    </Sheet>
  );
}

/** The plates for the load to start with. A tap shows every load of its range, and changes the bar. */
export function PlatesRow({ movement, load, unit }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const barIndex = useLocal(BAR_CHOICE)?.index ?? 0;
  const bar = BARS[unit][barIndex];
  const loading = platesPerSide(load.kg, unit, bar);
  if (load.kg > HEAVIEST_BAR_KG) return null;
  // 43 kg cannot be made of plates, so the row says what these come to.
  const wording = loading && loading.total !== weightIn(load.kg, unit) ? 'onBarMaking' : 'onBar';
  const plates = t(`programming.plates.${wording}`, {
    plates: platesInWords(loading, t),
    bar,
    unit,
    total: loading?.total,
  });
  return (
    <>
      <Tappable
        label={t('programming.plates.name', { movement, plates })}
        style={[layoutStyles.row, styles.row]}
        onPress={() => setOpen(true)}
      >
        <BarEnd plates={loading?.plates ?? []} unit={unit} />
        <Text variant="small" style={layoutStyles.fill}>
          {plates}
        </Text>
        <Icon name="chevronRight" size={16} color={colors.muted} />
      </Tappable>
      {open && <PlatesSheet load={load} unit={unit} barIndex={barIndex} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.target },
  barEnd: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  sleeve: { width: PLATE_PX.wide, height: 4, backgroundColor: colors.borderStrong },
  plate: { width: PLATE_PX.wide, borderRadius: 2 },
});
