import { MD3DarkTheme } from 'react-native-paper';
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
  },
};
