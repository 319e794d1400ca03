import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {
  yearOf,
  type DateRange,
  type LogicalDate,
  type Month,
} from '../pace/calendar';

const DATE_STYLES = {
  long: 'EEEE d MMM',
  short: 'EEE d MMM',
  spoken: 'EEEE d MMMM',
  dayAndMonth: 'd MMM',
  withYear: 'd MMM yyyy',
} as const;

const MONTH_STYLES = {
  withYear: 'MMMM yyyy',
  name: 'MMMM',
  short: 'MMM',
  initial: 'MMMMM',
} as const;

export function formatDate(
  date: LogicalDate,
  style: keyof typeof DATE_STYLES,
): string {
  return format(parseISO(date), DATE_STYLES[style]);
}

export function formatMonth(
  month: Month,
  style: keyof typeof MONTH_STYLES,
): string {
  return format(parseISO(month), MONTH_STYLES[style]);
}

export function formatDateRange({from, to}: DateRange): string {
  const end = formatDate(to, 'withYear');
  const style = yearOf(from) === yearOf(to) ? 'dayAndMonth' : 'withYear';
  return from === to ? end : `${formatDate(from, style)} – ${end}`;
}
