import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isFiltering } from '@core/statistics/index';
import { Button, Empty } from '@/shared/components';

export function EmptyRange({ log: { range, filter }, today, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (isFiltering(filter))
    return (
      <Empty title={t('log.empty')} detail={t('log.emptyFiltered')}>
        <Button variant="secondary" label={t('log.filter.clear')} onPress={onClearFilter} />
      </Empty>
    );
  if (range.from > today) return <Empty title={t('log.empty')} detail={t('log.emptyAhead')} />;
  const day = range.to < today ? range.to : today;
  return (
    <Empty title={t('log.empty')} detail={t('log.emptyDetail')}>
      <Button icon="plus" label={t('log.logResult')} onPress={() => navigation.navigate('LogResult', { day })} />
    </Empty>
  );
}
