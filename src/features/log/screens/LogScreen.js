import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { monthOf } from '@core/days';
import { isFiltering, NO_FILTER } from '@core/statistics/index';
import { IconButton, Loading, Page } from '@/shared/components';
import { useToday } from '@/shared/hooks/useToday';
import { useAthlete, useProfile } from '@/state';
import { CalendarCard } from '../components/CalendarCard';
import { DaySheet } from '../components/DaySheet';
import { EmptyRange } from '../components/EmptyRange';
import { ActiveFilters, FilterSheet } from '../components/FilterSheet';
import { JumpSheet } from '../components/JumpSheet';
import { RangeBar } from '../components/RangeBar';
import { TonnageChart } from '../components/RangeCharts';
import { RangeFigures } from '../components/RangeFigures';
import { RangeList } from '../components/RangeList';
import { useChosenRange } from '../hooks/useChosenRange';
import { useRangeLog } from '../hooks/useRangeLog';

export function LogScreen({ navigation }) {
  const { t } = useTranslation();
  const today = useToday();
  const { weekStart } = useProfile();
  const athlete = useAthlete();
  const { range, step, setScale, showToday, showMonth } = useChosenRange(today, weekStart);
  const [filter, setFilter] = useState(NO_FILTER);
  const [openDay, setOpenDay] = useState(null);
  const [sheet, setSheet] = useState(null);
  const log = useRangeLog(range, filter, today);
  const { unit, movementMap } = athlete;
  const closeSheet = () => setSheet(null);

  const search = (
    <IconButton icon="search" label={t('log.search.open')} onPress={() => navigation.navigate('HistorySearch')} />
  );
  return (
    <Page root scroll={false} title={t('log.title')} actions={search}>
      <RangeList log={log} athlete={athlete} today={today}>
        <RangeBar
          range={range}
          today={today}
          filtering={isFiltering(filter)}
          onScale={setScale}
          onToday={showToday}
          onFilter={() => setSheet('filter')}
        />
        <ActiveFilters filter={filter} onChange={setFilter} />
        <CalendarCard
          range={range}
          marks={log.marks}
          today={today}
          weekStart={weekStart}
          onStep={step}
          onJump={() => setSheet('jump')}
          onDayPress={setOpenDay}
        />
        {!log.ready ? (
          <Loading />
        ) : log.work.length === 0 ? (
          <EmptyRange log={log} today={today} onClearFilter={() => setFilter(NO_FILTER)} />
        ) : (
          <>
            <RangeFigures log={log} unit={unit} />
            <TonnageChart work={log.work} range={range} weekStart={weekStart} unit={unit} />
          </>
        )}
      </RangeList>

      {openDay && <DaySheet day={openDay} log={log} unit={unit} today={today} onClose={() => setOpenDay(null)} />}
      {sheet === 'filter' && (
        <FilterSheet
          filter={filter}
          sessions={log.sessions}
          movementMap={movementMap}
          onChange={setFilter}
          onClose={closeSheet}
        />
      )}
      {sheet === 'jump' && (
        <JumpSheet
          month={monthOf(range.from)}
          onPick={(month) => {
            closeSheet();
            showMonth(month);
          }}
          onClose={closeSheet}
        />
      )}
    </Page>
  );
}
