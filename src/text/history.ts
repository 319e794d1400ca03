import type {HistoryDay, MonthTally} from '../pace/history';
import {formatDate, formatMonth} from './dates';
import {counted, formatAverage, formatCount} from './figures';

/** What a screen reader says for a calendar cell or a bar. */
export function describeDay({date, count, target, kind}: HistoryDay): string {
  const day = formatDate(date, 'spoken');
  const cigarettes = counted(count, 'cigarette');
  switch (kind) {
    case 'baseline':
      return `${day}: ${cigarettes}, baseline day`;
    case 'over':
      return `${day}: ${cigarettes}, over the target of ${target}`;
    case 'within':
      return `${day}: ${cigarettes}, within the target of ${target}`;
    default:
      return `${day}: nothing recorded`;
  }
}

export function describeMonth({month, tally}: MonthTally): string {
  const name = formatMonth(month, 'name');
  return `${name}: ${formatCount(tally.total)} in total, ${formatAverage(tally.average)} a day`;
}

/** `3.2 fewer a day than your Baseline`. */
export function wordChange(change: number, reference: string): string {
  if (change === 0) {
    return `As many a day as ${reference}`;
  }
  const direction = change < 0 ? 'fewer' : 'more';
  return `${formatAverage(Math.abs(change))} ${direction} a day than ${reference}`;
}
