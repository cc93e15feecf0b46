import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LIMITS } from '@core/limits';
import { changeSession } from '@core/scores/draft';
import { Field, Tappable, Text, TextField } from '@/shared/components';
import { useToday } from '@/shared/hooks/useToday';
import { DayField } from '@/shared/inputs';
import { colors, layoutStyles, radii, sizes, surfaceStyles } from '@/shared/theme';

const RPE_ROWS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 10],
];

/** A second tap on the chosen number clears it. */
function RpeChoice({ value, accent, onChange }) {
  const { t } = useTranslation();
  const label = t('results.entry.rpe');
  return (
    <Field label={label} hint={t(`results.rpeWords.${value ?? 'none'}`)}>
      <View role="radiogroup" aria-label={label} style={layoutStyles.stack}>
        {RPE_ROWS.map((row) => (
          <View key={row[0]} style={layoutStyles.columns}>
            {row.map((rpe) => (
              <Tappable
                key={rpe}
                role="radio"
                haptic="tick"
                label={t('results.rpeOf', { rpe })}
                aria-checked={rpe === value}
                style={[surfaceStyles.inset, styles.cell, rpe === value && { backgroundColor: accent }]}
                onPress={() => onChange(rpe === value ? null : rpe)}
              >
                <Text variant="figureSmall" color={rpe === value ? colors.onAccent : colors.text}>
                  {rpe}
                </Text>
              </Tappable>
            ))}
          </View>
        ))}
      </View>
    </Field>
  );
}

/** What belongs to the whole session: effort, note, day, and a name where no workout gives it one. */
export function SessionFields({ draft, accent, change }) {
  const { t } = useTranslation();
  const today = useToday();
  const { session } = draft;
  const edit = (changes) => change((current) => changeSession(current, changes));
  return (
    <>
      <RpeChoice value={session.rpe} accent={accent} onChange={(rpe) => edit({ rpe })} />
      <TextField
        multiline
        label={t('results.entry.note')}
        placeholder={t('results.entry.notePlaceholder')}
        maxLength={LIMITS.pastedTextChars}
        value={session.note ?? ''}
        onChangeText={(note) => edit({ note })}
      />
      {session.workoutId == null && (
        <TextField
          label={t('results.entry.title')}
          maxLength={LIMITS.titleChars}
          value={session.workoutSnapshot.title}
          onChangeText={(title) => edit({ workoutSnapshot: { ...session.workoutSnapshot, title } })}
        />
      )}
      <DayField
        label={t('results.date')}
        value={draft.day ?? session.day}
        max={today}
        onChange={(day) => change((current) => ({ ...current, touched: true, day }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, minHeight: sizes.target, alignItems: 'center', justifyContent: 'center', borderRadius: radii.row },
});
