import type {ReactElement} from 'react';
import {Pending} from '../../components/Pending';
import {Tile} from '../../components/Tile';
import {TileRow} from '../../components/TileRow';
import type {LogicalDate, Month} from '../../pace/calendar';
import {readMonth} from '../../store/historyReads';
import {useAppSelector} from '../../store/hooks';
import {selectDate} from '../../store/selectors';
import {useReading} from '../../store/useReading';
import {counted} from '../../text/figures';
import {useNavigate} from '../routes';
import {Calendar} from './Calendar';
import {Comparisons} from './Comparisons';
import {DailyChart} from './DailyChart';
import {EmptyPeriod} from './EmptyPeriod';
import {HourChart} from './HourChart';

export function Monthly({month}: {month: Month}): ReactElement {
  const navigate = useNavigate();
  const today = useAppSelector(selectDate);
  const {data: report, ...reading} = useReading(readMonth, month);
  if (!report) {
    return <Pending {...reading} />;
  }
  if (report.tally.total === 0) {
    return <EmptyPeriod />;
  }

  const openDay = (date: LogicalDate): void => navigate('Day', {date});
  return (
    <>
      <DailyChart summary={report} onOpenDay={openDay} />
      <TileRow>
        <Tile
          testID="days-within"
          value={counted(report.daysWithin, 'day')}
          label="At or under target"
        />
        <Tile
          testID="days-over"
          value={counted(report.daysOver, 'day')}
          label="Over target"
        />
      </TileRow>
      <Calendar days={report.days} today={today} onOpenDay={openDay} />
      <Comparisons report={report} />
      <HourChart pattern={report.hours} />
    </>
  );
}
