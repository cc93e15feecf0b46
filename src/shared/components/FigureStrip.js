import { StyleSheet, View } from 'react-native';
import { colors, space, surfaceStyles } from '@/shared/theme';
import { Text } from './Text';

/** `figures` are `{ label, value, color, note, noteColor }`. Each reads as one phrase: "Tonnage: 800 kg". */
export function FigureStrip({ figures }) {
  return (
    <View style={[surfaceStyles.card, styles.strip]}>
      {figures.map(({ label, value, color, note, noteColor }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={[`${label}: ${value}`, note].filter(Boolean).join(', ')}
          style={[styles.cell, index > 0 && styles.divided]}
        >
          <Text variant="figure" color={color} centered>
            {value}
          </Text>
          <Text variant="label" centered>
            {label}
          </Text>
          {note ? (
            <Text variant="caption" color={noteColor} centered>
              {note}
            </Text>
          ) : null}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.sm, paddingVertical: space.ms },
  cell: { flexGrow: 1, paddingHorizontal: space.sm, gap: 2 },
  divided: { borderLeftWidth: 1, borderColor: colors.border },
});
