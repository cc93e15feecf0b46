import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/shared/theme';
import { Row } from './Row';

/** The whole row is the switch, because a bare switch is too small for a chalky thumb. */
export function SwitchRow({ title, detail, icon, value, onChange, accent = colors.good }) {
  return (
    <Row
      role="switch"
      label={title}
      aria-checked={Boolean(value)}
      title={title}
      detail={detail}
      icon={icon}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && { backgroundColor: accent, alignItems: 'flex-end' }]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: radii.round, backgroundColor: colors.raised },
  thumb: { width: 24, height: 24, borderRadius: radii.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onAccent },
});
