import type {ReactElement} from 'react';
import {Pending} from '../../components/Pending';
import type {Month} from '../../pace/calendar';
import {readYear} from '../../store/historyReads';
import {useReading} from '../../store/useReading';
import {formatMonth} from '../../text/dates';
import {describeMonth} from '../../text/history';
import {AverageCard} from './AverageCard';
import {BarPlot, type Bar} from './BarPlot';
import {EmptyPeriod} from './EmptyPeriod';
import {MonthTable} from './MonthTable';

interface Props {
  year: number;
  onOpenMonth: (month: Month) => void;
}

export function Yearly({year, onOpenMonth}: Props): ReactElement {
  const {data: summary, ...reading} = useReading(readYear, year);
  if (!summary) {
    return <Pending {...reading} />;
  }
  if (summary.tally.total === 0) {
    return <EmptyPeriod />;
  }

  const listed = summary.months.filter(({tally}) => tally.days > 0);
  const bars = summary.months.map((row): Bar => ({
    value: row.tally.average ?? 0,
    color: 'barWithin',
    tick: formatMonth(row.month, 'initial'),
    action: listed.includes(row)
      ? {label: describeMonth(row), onPress: () => onOpenMonth(row.month)}
      : undefined,
  }));
  return (
    <>
      <AverageCard tally={summary.tally} daysEmpty={summary.daysEmpty}>
        <BarPlot
          label="Chart of monthly averages. The table below lists them."
          bars={bars}
        />
      </AverageCard>
      <MonthTable rows={listed} onOpenMonth={onOpenMonth} />
    </>
  );
}
