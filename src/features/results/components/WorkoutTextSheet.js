import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { textProblem } from '@core/notation/index';
import { Button, Sheet, TextField } from '@/shared/components';
import { useAthlete } from '@/state';
import { workoutFromText } from '../services/choices';

/** Reads a workout that was never planned here. The text is its parent's, so closing the sheet loses none of it. */
export function WorkoutTextSheet({ text, onChangeText, onRead, onClose }) {
  const { t } = useTranslation();
  const { unit } = useAthlete();
  const [problem, setProblem] = useState(null);

  function read() {
    const workout = workoutFromText(text, unit);
    if (workout) onRead(workout);
    else setProblem(textProblem(text) ? 'tooLong' : 'nothingToScore');
  }

  return (
    <Sheet
      title={t('results.log.typed')}
      footer={<Button label={t('results.log.read')} disabled={text.trim() === ''} onPress={read} />}
      onClose={onClose}
    >
      <TextField
        multiline
        autoFocus
        inputStyle={styles.text}
        autoCorrect={false}
        label={t('results.log.text')}
        placeholder={t('results.log.textExample')}
        error={problem && t(`results.log.${problem}`)}
        value={text}
        onChangeText={(typed) => {
          setProblem(null);
          onChangeText(typed);
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  text: { minHeight: 200 },
});
