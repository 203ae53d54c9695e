import type {Records} from '../../types/records';
import type {ReminderKind} from '../../types/reminders';
import type {Day, Moment} from '../../types/time';
import {shiftDay} from '../Helpers/localDayHelper';
import {canReviewEarly, isReviewDue} from './activeMonthRules';
import {confirmedRowsOf} from './dayListRules';
import {isEvening} from './planRules';

// Someone who plans before this time is planning the day that has just begun.
const NIGHT_ENDS = '04:00';

export type TapDestination =
  | {screen: 'review'}
  | {screen: 'today'}
  | {screen: 'plan'; day: Day};

export function tapDestination(
  records: Records,
  kind: ReminderKind,
  tappedAt: Moment,
): TapDestination {
  const {today} = tappedAt;
  if (isReviewDue(records, today)) {
    return {screen: 'review'};
  }
  if (kind === 'monthEnd') {
    return canReviewEarly(records, today)
      ? {screen: 'review'}
      : {screen: 'today'};
  }
  const isAfterMidnight =
    !isEvening(records, tappedAt) || records.settings.eveningTime < NIGHT_ENDS;
  const plansToday =
    isAfterMidnight && confirmedRowsOf(records, today).length === 0;
  return {screen: 'plan', day: plansToday ? today : shiftDay(today, 1)};
}
