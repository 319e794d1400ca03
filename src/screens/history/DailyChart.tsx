import type {ReactElement} from 'react';
import {Legend, type LegendKey} from '../../components/Legend';
import type {LogicalDate} from '../../pace/calendar';
import type {DayKind, MonthSummary} from '../../pace/history';
import {describeDay} from '../../text/history';
import type {ColorName} from '../../theme/tokens';
import {AverageCard} from './AverageCard';
import {BarPlot, type Bar} from './BarPlot';

interface Props {
  summary: MonthSummary;
  onOpenDay: (date: LogicalDate) => void;
}

const BAR_COLORS: Partial<Record<DayKind, ColorName>> = {
  over: 'barOver',
  baseline: 'barBaseline',
};

const TARGET: LegendKey = {
  icon: 'ellipsis-horizontal',
  color: 'text',
  label: 'Daily Target',
};
const OVER: LegendKey = {icon: 'square', color: 'barOver', label: 'over'};
const BASELINE: LegendKey = {
  icon: 'square',
  color: 'barBaseline',
  label: 'baseline',
};

export function DailyChart({summary, onOpenDay}: Props): ReactElement {
  const {days, tally, daysEmpty} = summary;
  const has = (kind: DayKind): boolean => days.some(day => day.kind === kind);

  const bars = days.map((day, index): Bar => ({
    value: day.count,
    color: BAR_COLORS[day.kind] ?? 'barWithin',
    level: day.target,
    tick: index % 7 === 0 ? String(index + 1) : undefined,
    action:
      day.kind === 'uncounted'
        ? undefined
        : {label: describeDay(day), onPress: () => onOpenDay(day.date)},
  }));

  return (
    <AverageCard tally={tally} daysEmpty={daysEmpty}>
      <BarPlot
        label="Chart of daily counts. The calendar below lists them."
        bars={bars}
      />
      <Legend
        keys={[
          bars.some(bar => bar.level !== null) && TARGET,
          has('over') && OVER,
          has('baseline') && BASELINE,
        ]}
      />
    </AverageCard>
  );
}
