import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {formatISO} from 'date-fns/formatISO';
import {getDaysInMonth} from 'date-fns/getDaysInMonth';
import {getISODay} from 'date-fns/getISODay';
import {parseISO} from 'date-fns/parseISO';
import {sequence, twoDigits} from './numbers';

/** A date with no time or zone, as `2027-01-07`. Text order is date order. */
export type LogicalDate = string & {readonly brand: 'LogicalDate'};

/** A calendar month, as `2027-01`. Text order is date order. */
export type Month = string & {readonly brand: 'Month'};

/** Both ends are included. */
export interface DateRange {
  from: LogicalDate;
  to: LogicalDate;
}

/** The date that the phone's calendar shows at a moment. */
export function calendarDate(moment: Date | number): LogicalDate {
  return formatISO(moment, {representation: 'date'}) as LogicalDate;
}

export function shiftDate(date: LogicalDate, days: number): LogicalDate {
  return calendarDate(addDays(parseISO(date), days));
}

export function daysBetween(from: LogicalDate, to: LogicalDate): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

export function datesIn({from, to}: DateRange): LogicalDate[] {
  return sequence(0, daysBetween(from, to)).map(days => shiftDate(from, days));
}

export function earlier<T extends LogicalDate | Month>(a: T, b: T): T {
  return a < b ? a : b;
}

export function later<T extends LogicalDate | Month>(a: T, b: T): T {
  return a > b ? a : b;
}

/** Monday is 1. */
export function weekdayOf(date: LogicalDate): number {
  return getISODay(parseISO(date));
}

export function monthOf(date: LogicalDate): Month {
  return date.slice(0, 7) as Month;
}

export function yearOf(period: LogicalDate | Month): number {
  return Number(period.slice(0, 4));
}

/** January is 1. */
export function monthNumber(month: Month): number {
  return Number(month.slice(5));
}

export function monthIn(year: number, number: number): Month {
  return `${year}-${twoDigits(number)}` as Month;
}

export function shiftMonth(month: Month, months: number): Month {
  return monthOf(calendarDate(addMonths(parseISO(month), months)));
}

function dateIn(month: Month, day: number): LogicalDate {
  return `${month}-${twoDigits(day)}` as LogicalDate;
}

function lengthOf(month: Month): number {
  return getDaysInMonth(parseISO(month));
}

export function datesOfMonth(month: Month): LogicalDate[] {
  return sequence(1, lengthOf(month)).map(day => dateIn(month, day));
}

export function rangeOfMonths(first: Month, last: Month): DateRange {
  return {from: dateIn(first, 1), to: dateIn(last, lengthOf(last))};
}

export function rangeOfYear(year: number): DateRange {
  return rangeOfMonths(monthIn(year, 1), monthIn(year, 12));
}
