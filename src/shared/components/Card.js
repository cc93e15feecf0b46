import { StyleSheet, View } from 'react-native';
import { space, surfaceStyles, tintedSurface } from '@/shared/theme';
import { Tappable } from './Tappable';

/** With `onPress`, the whole card is one control: put no other control inside it. */
export function Card({ accent, style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return <Box style={[surfaceStyles.card, styles.card, accent && tintedSurface(accent), style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm },
});
