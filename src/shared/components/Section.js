import { View } from 'react-native';
import { layoutStyles } from '@/shared/theme';
import { Text } from './Text';

export function Section({ title, action, children }) {
  return (
    <View style={layoutStyles.stack}>
      <View style={layoutStyles.spread}>
        <Text variant="label" role="heading" aria-level={2} style={layoutStyles.fill}>
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
