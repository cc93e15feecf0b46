import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeRecord } from '@/shared/charts/recordWords';
import { Icon, Row, Text } from '@/shared/components';
import { nameOfDay } from '@/shared/copy/dates';
import { colors } from '@/shared/theme';

/** A PR, leading to the session that set it. */
export const RecordRow = memo(function RecordRow({ record, unit, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, kind, value, gain } = describeRecord(record, unit, t);
  return (
    <Row
      leading={<Icon name="trophy" color={colors.record} />}
      title={title}
      detail={`${kind} · ${nameOfDay(record.date, today)}`}
      onPress={() => navigation.navigate('SessionReview', { sessionId: record.sessionId })}
      trailing={
        <View style={styles.figures}>
          <Text variant="figureSmall">{value}</Text>
          {gain && (
            <Text variant="caption" color={colors.good} style={styles.gain}>
              {gain}
            </Text>
          )}
        </View>
      }
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', maxWidth: '45%' },
  gain: { textAlign: 'right' },
});
