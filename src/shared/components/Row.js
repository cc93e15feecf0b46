import { StyleSheet, View } from 'react-native';
import { colors, layoutStyles, sizes, space, surfaceStyles } from '@/shared/theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** One line of a list or a menu. `value` is a figure at its end; `leading` and `trailing` take any element. */
export function Row({ title, detail, value, icon, color, leading, trailing, style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  return (
    <Box style={[surfaceStyles.row, styles.row, style]} {...props}>
      {leading ?? (icon && <Icon name={icon} color={color ?? colors.muted} />)}
      <View style={layoutStyles.fill}>
        <Text variant="strong" color={color}>
          {title}
        </Text>
        {detail ? <Text variant="small">{detail}</Text> : null}
      </View>
      {value != null && <Text variant="figureSmall">{value}</Text>}
      {trailing ?? (props.onPress && <Icon name="chevronRight" size={18} color={colors.muted} />)}
    </Box>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.ms,
    minHeight: sizes.button,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
});
