import type {ReactElement} from 'react';
import {usePrompts} from '../../components/prompts/usePrompts';
import {
  earlier,
  monthIn,
  monthNumber,
  monthOf,
  shiftMonth,
  yearOf,
  type DateRange,
  type Month,
} from '../../pace/calendar';
import {sequence} from '../../pace/numbers';
import {formatMonth} from '../../text/dates';
import {PeriodBar} from './PeriodBar';
import {yearWheel} from './yearWheel';

interface Props {
  month: Month;
  range: DateRange;
  onChange: (month: Month) => void;
}

export function MonthPicker({month, range, onChange}: Props): ReactElement {
  const prompts = usePrompts();
  const year = yearOf(month);
  const latest = monthOf(range.to);

  const jump = async (): Promise<void> => {
    const picked = await prompts.pick('Choose a month', {
      initial: {month: monthNumber(month), year},
      wheels: {
        month: {
          label: 'Month',
          testID: 'picker-month',
          choices: sequence(1, 12),
          word: number => formatMonth(monthIn(year, number), 'short'),
        },
        year: yearWheel(range, year),
      },
    });
    if (picked) {
      onChange(earlier(monthIn(picked.year, picked.month), latest));
    }
  };

  return (
    <PeriodBar
      unit="month"
      title={formatMonth(month, 'withYear')}
      isLatest={month >= latest}
      onStep={step => onChange(shiftMonth(month, step))}
      onJump={jump}
    />
  );
}
