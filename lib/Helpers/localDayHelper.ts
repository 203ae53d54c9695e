import {UTCDateMini} from '@date-fns/utc/date/mini';
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {lastDayOfMonth} from 'date-fns/lastDayOfMonth';
import type {Day, MonthId} from '../../types/time';

/** A day as a date whose getters ignore the engine's zone, for date-fns to work on. */
export function zonelessDate(day: Day): Date {
  return new UTCDateMini(Date.parse(day));
}

function dayOfDate(date: Date): Day {
  return date.toISOString().slice(0, 10);
}

export function shiftDay(day: Day, days: number): Day {
  return dayOfDate(addDays(zonelessDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(zonelessDate(to), zonelessDate(from));
}

export function monthOf(day: Day): MonthId {
  return day.slice(0, 7);
}

export function firstDayOf(month: MonthId): Day {
  return `${month}-01`;
}

export function lastDayOf(month: MonthId): Day {
  return dayOfDate(lastDayOfMonth(zonelessDate(firstDayOf(month))));
}

export function shiftMonth(month: MonthId, months: number): MonthId {
  return monthOf(dayOfDate(addMonths(zonelessDate(firstDayOf(month)), months)));
}
