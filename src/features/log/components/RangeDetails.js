import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { movementLabel } from '@core/movements/index';
import { heaviestLifts } from '@core/statistics/index';
import { RecordRow } from '@/features/progress';
import { FigureRow } from '@/shared/charts/FigureRow';
import { describeSet } from '@/shared/charts/recordWords';
import { Section } from '@/shared/components';
import { nameOfDay } from '@/shared/copy/dates';
import { MixChart, MuscleChart } from './RangeCharts';
import { ShortList } from './ShortList';

const HeaviestLifts = memo(function HeaviestLifts({ work, unit, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ShortList
      title={t('log.heaviest')}
      items={heaviestLifts(work)}
      renderItem={({ movement, set, session }) => (
        <FigureRow
          key={movement}
          title={movementLabel(movement)}
          detail={[nameOfDay(session.day, today), session.workoutSnapshot.title].filter(Boolean).join(' · ')}
          value={describeSet(set, unit)}
          onPress={() => navigation.navigate('SessionReview', { sessionId: session.id })}
        />
      )}
    />
  );
});

/** What lies between the tonnage chart and the list of sessions. */
export const RangeDetails = memo(function RangeDetails({ work, records, athlete, today }) {
  const { t } = useTranslation();
  const { unit } = athlete;
  return (
    <>
      <MixChart work={work} />
      <HeaviestLifts work={work} unit={unit} today={today} />
      <ShortList
        title={t('log.records')}
        items={[...records].reverse()}
        renderItem={(record) => <RecordRow key={record.id} record={record} unit={unit} today={today} />}
      />
      <MuscleChart work={work} athlete={athlete} />
      <Section title={`${t('log.sessions')} · ${work.length}`} />
    </>
  );
});
