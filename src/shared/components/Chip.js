import { StyleSheet } from 'react-native';
import { colors, radii, sizes, space, surfaceStyles } from '@/shared/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** A small choice. Give it the role `radio` or `checkbox` where it stays selected. */
export function Chip({ label, name = label, icon, selected, accent = colors.text, role = 'button', ...props }) {
  const ink = selected ? colors.onAccent : colors.text;
  return (
    <Tappable
      role={role}
      label={name}
      haptic="tick"
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      style={[surfaceStyles.inset, styles.chip, selected && { backgroundColor: accent, borderColor: accent }]}
      {...props}
    >
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="strong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: sizes.target,
    maxWidth: '100%',
    minHeight: sizes.target,
    paddingHorizontal: space.ms,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1 },
});
