import { View } from 'react-native';
import { Card, Text } from '@/shared/components';
import { layoutStyles } from '@/shared/theme';

export function ChartCard({ title, detail, children }) {
  return (
    <Card>
      <View style={layoutStyles.spread}>
        <Text variant="strong" role="heading" aria-level={2} style={layoutStyles.fill}>
          {title}
        </Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </View>
      {children}
    </Card>
  );
}
