import {useState, type ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {monthOf, yearOf, type Month} from '../../pace/calendar';
import {readBrowsableRange} from '../../store/historyReads';
import {useAppSelector} from '../../store/hooks';
import {selectDate} from '../../store/selectors';
import {useReading} from '../../store/useReading';
import {Monthly} from './Monthly';
import {MonthPicker} from './MonthPicker';
import {ViewSwitch, type HistoryView} from './ViewSwitch';
import {Yearly} from './Yearly';
import {YearPicker} from './YearPicker';

export function History(): ReactElement {
  const today = useAppSelector(selectDate);
  const {data: range = {from: today, to: today}} = useReading(
    readBrowsableRange,
    today,
  );
  const [view, setView] = useState<HistoryView>('Monthly');
  const [month, setMonth] = usePeriod(monthOf(today));
  const [year, setYear] = usePeriod(yearOf(today));

  const openMonth = (chosen: Month): void => {
    setMonth(chosen);
    setView('Monthly');
  };

  return (
    <Screen page={view}>
      <ViewSwitch view={view} onChange={setView} />
      {view === 'Monthly' ? (
        <>
          <MonthPicker month={month} range={range} onChange={setMonth} />
          <Monthly month={month} />
        </>
      ) : (
        <>
          <YearPicker year={year} range={range} onChange={setYear} />
          <Yearly year={year} onOpenMonth={openMonth} />
        </>
      )}
    </Screen>
  );
}

/** A chosen period. While that is the present one, it moves on with today. */
function usePeriod<T>(present: T): [T, (period: T) => void] {
  const [chosen, setChosen] = useState<T | null>(null);
  return [
    chosen ?? present,
    period => setChosen(period === present ? null : period),
  ];
}
