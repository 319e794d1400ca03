import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {CardTitle} from '../../components/CardTitle';
import {Legend, type LegendKey} from '../../components/Legend';
import {Spread} from '../../components/Spread';
import {useAppSelector, useTimeFormat} from '../../store/hooks';
import {selectNextTime, selectNow, selectPacedDay} from '../../store/selectors';
import {formatHours, formatInstant} from '../../text/times';
import {DayStrip} from './DayStrip';

const RECORDED: LegendKey = {
  icon: 'ellipse',
  color: 'accent',
  label: 'recorded',
};
const NEXT: LegendKey = {
  icon: 'ellipse-outline',
  color: 'accent',
  label: 'next',
};
const NOW: LegendKey = {icon: 'caret-down', color: 'text', label: 'now'};

export function YourDay(): ReactElement {
  const day = useAppSelector(selectPacedDay);
  const now = useAppSelector(selectNow);
  const next = useAppSelector(selectNextTime);
  const format = useTimeFormat();

  const summary = [
    `Smoking hours: ${formatHours(day.plan, format)}`,
    `${day.times.length} recorded`,
    ...(next === null ? [] : [`next at ${formatInstant(next, format)}`]),
  ];
  return (
    <Card>
      <Spread>
        <CardTitle>Your day</CardTitle>
        <Legend keys={[RECORDED, next !== null && NEXT, NOW]} />
      </Spread>
      <View accessible role="img" aria-label={summary.join(', ')}>
        <DayStrip day={day} now={now} next={next} format={format} />
      </View>
    </Card>
  );
}
