import { StyleSheet } from 'react-native';
import { colors, fontFamilies } from './tokens';

const figures = { fontFamily: fontFamilies.figures, fontVariant: ['tabular-nums'], color: colors.text };
const words = { color: colors.text };

export const textStyles = StyleSheet.create({
  display: { ...words, fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.5 },
  title: { ...words, fontSize: 26, lineHeight: 32, fontWeight: '800', letterSpacing: -0.3 },
  heading: { ...words, fontSize: 19, lineHeight: 24, fontWeight: '700' },
  strong: { ...words, fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { ...words, fontSize: 16, lineHeight: 22 },
  small: { color: colors.muted, fontSize: 14, lineHeight: 19 },
  caption: { color: colors.muted, fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    color: colors.muted,
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  figureSmall: { ...figures, fontSize: 21, lineHeight: 26 },
  figure: { ...figures, fontSize: 28, lineHeight: 34 },
  figureLarge: { ...figures, fontSize: 56, lineHeight: 64 },
  // The timer sizes its clock to the screen.
  clock: figures,
});
