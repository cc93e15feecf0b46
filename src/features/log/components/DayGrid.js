import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Calendar from 'react-native-calendars/src/calendar';
import { daysBetween, weekRange } from '@core/days';
import { Text } from '@/shared/components';
import { formatDay } from '@/shared/copy/dates';
import { space } from '@/shared/theme';
import { DayTile } from './DayTile';

const GAP_PX = 3;
const ROW = { flexDirection: 'row', gap: GAP_PX };
const CALENDAR_THEME = { 'stylesheet.calendar.main': { container: {}, monthView: { gap: GAP_PX }, week: ROW } };

const NoHeader = () => null;

const CalendarDay = ({ marking }) => <DayTile {...marking} />;

const WeekdayNames = memo(function WeekdayNames({ today, weekStart }) {
  const { from, to } = weekRange(today, weekStart);
  return (
    <View aria-hidden style={styles.row}>
      {daysBetween(from, to).map((day) => (
        <Text key={day} variant="caption" centered maxFontSizeMultiplier={1.1} style={styles.slot}>
          {formatDay(day, 'weekdayShort')}
        </Text>
      ))}
    </View>
  );
});

/** The days of a range. The library's week view pages through 13 weeks at a fixed width, so a week is a plain row. */
export const DayGrid = memo(function DayGrid({ range, marks, today, weekStart, onDayPress }) {
  const tiles = useMemo(
    () =>
      daysBetween(range.from, range.to).map((day) => ({
        day,
        mark: marks[day],
        isToday: day === today,
        onPress: onDayPress,
      })),
    [range, marks, today, onDayPress],
  );
  return (
    <View style={styles.grid}>
      <WeekdayNames today={today} weekStart={weekStart} />
      {range.scale === 'week' ? (
        <View style={styles.row}>
          {tiles.map((tile, index) => (
            <View key={index} style={styles.slot}>
              <DayTile {...tile} />
            </View>
          ))}
        </View>
      ) : (
        // Given a new month, the Calendar would first draw the old one again; a new key draws it once.
        <Calendar
          key={range.from}
          current={range.from}
          firstDay={weekStart}
          hideExtraDays
          markedDates={Object.fromEntries(tiles.map((tile) => [tile.day, tile]))}
          theme={CALENDAR_THEME}
          customHeader={NoHeader}
          dayComponent={CalendarDay}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { gap: space.xs },
  row: ROW,
  slot: { flex: 1 },
});
