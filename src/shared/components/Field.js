import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, sizes, space, surfaceStyles, textStyles } from '@/shared/theme';
import { Text } from './Text';

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text variant="small" role="alert" color={colors.bad}>
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small">{hint}</Text>
      ) : null}
    </View>
  );
}

export function TextField({ label, hideLabel, error, hint, style, inputStyle, multiline, ...props }) {
  return (
    <Field label={!hideLabel && label} error={error} hint={hint} style={style}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={multiline}
        keyboardAppearance="dark"
        placeholderTextColor={colors.muted}
        style={[
          fieldStyles.box,
          textStyles.body,
          styles.input,
          multiline && styles.tall,
          error && fieldStyles.wrong,
          inputStyle,
        ]}
        {...props}
      />
    </Field>
  );
}

export const fieldStyles = StyleSheet.create({
  box: { ...StyleSheet.flatten(surfaceStyles.inset), minHeight: sizes.target + 2, borderRadius: radii.row },
  wrong: { borderColor: colors.bad },
});

const styles = StyleSheet.create({
  field: { gap: space.xs },
  input: { paddingHorizontal: space.md, paddingVertical: space.ms },
  tall: { minHeight: 96, textAlignVertical: 'top' },
});
