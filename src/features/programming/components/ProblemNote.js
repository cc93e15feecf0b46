import { StyleSheet, View } from 'react-native';
import { Icon, Tappable, Text } from '@/shared/components';
import { colors, layoutStyles, sizes, space, surfaceStyles, tintedSurface } from '@/shared/theme';
import { useProblemText } from '../hooks/useProblemText';

/** A flagged value as it was written. With `onPress` it leads to its field. */
export function ProblemNote({ problem, onPress }) {
  const text = useProblemText()(problem);
  const Box = onPress ? Tappable : View;
  return (
    <Box
      style={[surfaceStyles.inset, tintedSurface(colors.bad), layoutStyles.row, styles.note]}
      {...(onPress && { onPress })}
    >
      <Icon name="circleAlert" size={20} color={colors.bad} />
      <Text variant="small" color={colors.text} style={layoutStyles.fill}>
        {text}
      </Text>
      {onPress && <Icon name="pencil" size={18} color={colors.bad} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  note: { minHeight: sizes.target, padding: space.sm },
});
