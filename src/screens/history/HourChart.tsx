import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {CardTitle} from '../../components/CardTitle';
import {Legend} from '../../components/Legend';
import {Words} from '../../components/Words';
import type {HourPattern} from '../../pace/patterns';
import {useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectSettings} from '../../store/selectors';
import {counted} from '../../text/figures';
import {formatHour, formatHourSpan, formatHours} from '../../text/times';
import {BarPlot, type Bar} from './BarPlot';

export function HourChart({pattern}: {pattern: HourPattern}): ReactElement {
  const {hours, busiest} = pattern;
  const format = useTimeFormat();
  const smokingHours = formatHours(useAppSelector(selectSettings), format);

  const bars = hours.map(({hour, count, inHours}, index): Bar => ({
    value: count,
    marked: inHours,
    color: hour === busiest.hour ? 'accent' : 'barWithin',
    tick: index % 4 === 0 ? formatHour(hour, format) : undefined,
  }));
  const spoken = hours
    .filter(({count}) => count > 0)
    .map(({hour, count}) => `${formatHourSpan(hour, format)}: ${count}`);

  return (
    <Card style={styles.card}>
      <CardTitle>When you smoke</CardTitle>
      <Words size={14} color="muted">
        Busiest hour: {formatHourSpan(busiest.hour, format)}, with{' '}
        {counted(busiest.count, 'cigarette')}
      </Words>
      <BarPlot label={`Cigarettes by hour. ${spoken.join(', ')}`} bars={bars} />
      <Legend
        keys={[
          {
            icon: 'square',
            color: 'band',
            label: `Smoking hours: ${smokingHours}`,
          },
        ]}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 2},
});
