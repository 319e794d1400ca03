import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Meter, type MeterColors} from '../../components/Meter';
import {RowGroup} from '../../components/RowGroup';
import {Spread} from '../../components/Spread';
import {Words} from '../../components/Words';
import type {BaselineDay} from '../../pace/baseline';
import type {BaselineReport} from '../../store/baselineReads';
import {formatDate, formatDateRange} from '../../text/dates';
import {NO_FIGURE} from '../../text/figures';
import {useScreenSize} from '../../theme/useScreenSize';

const BAR: MeterColors = ['barWithin', 'barWithin'];

type Run = BaselineDay & {length: number};

/** Empty days in a row share one line, so that weeks away don't bury the rest. */
function foldEmptyDays(days: BaselineDay[]): Run[] {
  const runs: Run[] = [];
  for (const day of days) {
    const last = runs[runs.length - 1];
    if (day.kind === 'empty' && last?.kind === 'empty') {
      last.length += 1;
    } else {
      runs.push({...day, length: 1});
    }
  }
  return runs;
}

export function BaselineDays({
  report: {days, span, isRunning},
}: {
  report: BaselineReport;
}): ReactElement {
  const {textScale} = useScreenSize();
  const most = Math.max(...days.map(day => day.count));

  const noteFor = ({kind, date, length}: Run): string => {
    if (kind === 'empty') {
      return length > 1
        ? `Nothing recorded for ${length} days`
        : 'Nothing recorded';
    }
    return isRunning && date !== span.from
      ? 'Today, counts once it ends'
      : 'Partial day, not counted';
  };

  return (
    <RowGroup title={isRunning ? 'Days so far' : formatDateRange(span)}>
      {foldEmptyDays(days).map(day => (
        <Spread accessible key={day.date} style={styles.row}>
          <Words style={{minWidth: 92 * textScale}}>
            {formatDate(day.date, 'short')}
          </Words>
          <View style={styles.measure}>
            {day.kind === 'full' ? (
              <Meter value={day.count} outOf={most} colors={BAR} />
            ) : (
              <Words size={12} color="muted" style={styles.note}>
                {noteFor(day)}
              </Words>
            )}
            <Words weight="bold" style={styles.count}>
              {day.kind === 'empty' ? NO_FIGURE : day.count}
            </Words>
          </View>
        </Spread>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 45, paddingVertical: 6},
  measure: {
    flexGrow: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  note: {flex: 1},
  count: {minWidth: 22, textAlign: 'right'},
});
