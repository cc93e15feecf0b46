import { StyleSheet, View } from 'react-native';
import { Text } from '@/shared/components';
import { colors, radii, space } from '@/shared/theme';

/** One bar cut into `parts`, each `{ label, percent, color }`, with a key that says the same in words. */
export function ShareBar({ label, parts }) {
  const spoken = parts.map((part) => `${part.label} ${part.percent}%`).join(', ');
  return (
    <View accessible role="img" aria-label={`${label}: ${spoken}`} style={styles.chart}>
      <Text variant="label">{label}</Text>
      <View style={styles.bar}>
        {parts.map((part) => (
          <View key={part.label} style={{ flex: part.percent, backgroundColor: part.color }} />
        ))}
      </View>
      <View style={styles.key}>
        {parts.map((part) => (
          <View key={part.label} style={styles.entry}>
            <View style={[styles.dot, { backgroundColor: part.color }]} />
            <Text variant="small">
              {part.label}{' '}
              <Text variant="small" color={colors.text}>
                {part.percent}%
              </Text>
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm, marginTop: space.xs },
  bar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: radii.round, overflow: 'hidden' },
  key: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.ms, rowGap: space.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  dot: { width: 8, height: 8, borderRadius: radii.round },
});
