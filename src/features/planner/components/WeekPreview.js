import { useTranslation } from 'react-i18next';
import { BlockCards } from '@/features/programming';
import { Section } from '@/shared/components';
import { formatDay } from '@/shared/copy/dates';

export function WeekPreview({ week }) {
  const { t } = useTranslation();
  return week.map(({ date, title, blocks }) => (
    <Section key={date} title={t('planner.dayHeading', { day: formatDay(date), title })}>
      <BlockCards blocks={blocks} />
    </Section>
  ));
}
