import type {ReactElement} from 'react';
import {usePrompts} from '../../components/prompts/usePrompts';
import {yearOf, type DateRange} from '../../pace/calendar';
import {PeriodBar} from './PeriodBar';
import {yearWheel} from './yearWheel';

interface Props {
  year: number;
  range: DateRange;
  onChange: (year: number) => void;
}

export function YearPicker({year, range, onChange}: Props): ReactElement {
  const prompts = usePrompts();

  const jump = async (): Promise<void> => {
    const picked = await prompts.pick('Choose a year', {
      initial: {year},
      wheels: {year: yearWheel(range, year)},
    });
    if (picked) {
      onChange(picked.year);
    }
  };

  return (
    <PeriodBar
      unit="year"
      title={String(year)}
      isLatest={year >= yearOf(range.to)}
      onStep={step => onChange(year + step)}
      onJump={jump}
    />
  );
}
