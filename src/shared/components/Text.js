import { Text as NativeText } from 'react-native';
import { textStyles } from '@/shared/theme';

const MAX_FONT_SCALE = 1.6;

/** `variant` names a text style of the theme. */
export function Text({ variant = 'body', color, centered, style, ...props }) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[textStyles[variant], color && { color }, centered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
