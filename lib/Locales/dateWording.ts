import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {ko} from 'date-fns/locale/ko';
import type {Language} from '../../types/records';
import type {Day, MonthId, WallTime} from '../../types/time';
import {firstDayOf, zonelessDate} from '../Helpers/localDayHelper';
import {timeAsDate} from '../Helpers/wallClockHelper';
import {TRANSLATORS} from './translate';

const LOCALES = {en: enUS, ko};

export interface DateWording {
  day(day: Day, style?: 'day' | 'shortDay' | 'dayWithYear' | 'weekday'): string;
  month(month: MonthId, style?: 'month' | 'monthName'): string;
  time(time: WallTime): string;
}

export function dateWording(
  language: Language,
  uses24Hours: boolean,
): DateWording {
  const t = TRANSLATORS[language];
  const options = {locale: LOCALES[language]};
  return {
    day: (day, style = 'day') =>
      format(zonelessDate(day), t(`dates.${style}`), options),
    month: (month, style = 'month') =>
      format(zonelessDate(firstDayOf(month)), t(`dates.${style}`), options),
    time: time =>
      format(
        timeAsDate(time),
        t(uses24Hours ? 'dates.time24' : 'dates.time12'),
        options,
      ),
  };
}
