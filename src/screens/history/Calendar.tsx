import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {Legend, type LegendKey} from '../../components/Legend';
import {Words} from '../../components/Words';
import {weekdayOf, type LogicalDate} from '../../pace/calendar';
import {isAtTarget} from '../../pace/dayTargets';
import type {HistoryDay} from '../../pace/history';
import {sequence} from '../../pace/numbers';
import {useScreenSize} from '../../theme/useScreenSize';
import {CalendarCell, DAY_SYMBOLS} from './CalendarCell';

interface Props {
  days: HistoryDay[];
  today: LogicalDate;
  onOpenDay: (date: LogicalDate) => void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const AT_TARGET: LegendKey = {
  icon: 'square',
  color: 'cellAtTarget',
  label: 'at target',
};

export function Calendar({days, today, onOpenDay}: Props): ReactElement {
  const {isNarrow} = useScreenSize();
  const blanks = days[0] ? weekdayOf(days[0].date) - 1 : 0;
  const weeks = sequence(0, Math.floor((blanks + days.length - 1) / 7));

  const symbols = Object.entries(DAY_SYMBOLS).map(
    ([kind, symbol]) => days.some(day => day.kind === kind) && symbol,
  );

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.week}>
        {WEEKDAYS.map(name => (
          <Words
            key={name}
            centered
            size={12}
            color="muted"
            style={styles.weekday}>
            {isNarrow ? name.slice(0, 2) : name}
          </Words>
        ))}
      </View>
      {weeks.map(week => (
        <View key={week} style={styles.week}>
          {WEEKDAYS.map((name, weekday) => {
            const index = week * 7 + weekday - blanks;
            const day = days[index];
            return (
              <View key={name} style={styles.slot}>
                {day && (
                  <CalendarCell
                    day={day}
                    number={index + 1}
                    isToday={day.date === today}
                    isNarrow={isNarrow}
                    onPress={() => onOpenDay(day.date)}
                  />
                )}
              </View>
            );
          })}
        </View>
      ))}
      <View style={styles.legend}>
        <Legend keys={[days.some(isAtTarget) && AT_TARGET, ...symbols]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingHorizontal: 6, paddingBottom: 8},
  week: {flexDirection: 'row'},
  slot: {flex: 1},
  weekday: {flex: 1, marginHorizontal: -3},
  legend: {paddingHorizontal: 8},
});
