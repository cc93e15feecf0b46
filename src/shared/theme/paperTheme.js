// Paper's Babel plugin has no entry for this theme, so importing it from the index would bundle every component.
import { MD3DarkTheme } from 'react-native-paper/lib/module/styles/themes/v3/DarkTheme';
import { colors } from './tokens';

export const paperTheme = {
  ...MD3DarkTheme,
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.brand,
    onPrimary: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.inset,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.borderStrong,
    outlineVariant: colors.border,
    error: colors.bad,
    inverseSurface: colors.raised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.record,
  },
};
