import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button, Text } from '@/shared/components';
import { colors, layoutStyles, sizes } from '@/shared/theme';

export function ReadingFooter({ message, onCancel }) {
  const { t } = useTranslation();
  return (
    <>
      <View role="status" style={[layoutStyles.row, styles.progress]}>
        <ActivityIndicator color={colors.brand} aria-label={t('common.loading')} />
        <Text variant="strong">{message}</Text>
      </View>
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { justifyContent: 'center', minHeight: sizes.target },
});
