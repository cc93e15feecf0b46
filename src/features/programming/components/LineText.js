import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { writeLineParts } from '@core/notation/write';
import { Text } from '@/shared/components';
import { textStyles } from '@/shared/theme';

/** "21 Thruster 43/30 kg", with the figures standing out, and under it the line's remarks. */
export const LineText = memo(function LineText({ line, accent, withLoad = true }) {
  const { amount, name, load, extras } = writeLineParts(line);
  return (
    <View>
      <Text style={styles.line}>
        {amount ? <Text variant="figureSmall">{`${amount} `}</Text> : null}
        {name}
        {withLoad && load ? (
          <Text variant="figureSmall" color={accent}>{` ${load.replace(/ /g, '\u00a0')}`}</Text>
        ) : null}
      </Text>
      {extras ? <Text variant="small">{extras}</Text> : null}
    </View>
  );
});

const styles = StyleSheet.create({
  line: { lineHeight: StyleSheet.flatten(textStyles.figureSmall).lineHeight },
});
