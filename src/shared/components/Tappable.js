import { Pressable, StyleSheet } from 'react-native';
import { buzz } from '@/platform/haptics';

/** The base of every control: a role, a name, a pressed look and a haptic. */
export function Tappable({ label, role = 'button', haptic = 'light', onPress, disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => {
        buzz(haptic);
        onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
