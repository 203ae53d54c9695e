import type {Month, Records, Task} from '../../types/records';
import type {Moment, MonthId} from '../../types/time';
import {shiftDay} from '../Helpers/localDayHelper';
import {
  activeMonth,
  canReviewEarly,
  isMonthAheadOfClock,
  isReviewDue,
  monthAfterReview,
} from './activeMonthRules';
import {confirmedRowsOf, listProgress, type ListRow} from './dayListRules';
import {
  looseTasksOf,
  standingsOf,
  summariseMonth,
  type GoalStanding,
  type MonthSummary,
} from './monthRules';
import {isEvening} from './planRules';
import type {Progress} from './progressRules';
import {doneLast} from './taskRules';

export interface TodayView {
  rows: ListRow[];
  progress: Progress;
  tomorrowCount: number;
  urgesPlanning: boolean;
  offersReview: boolean;
}

export function viewToday(records: Records, moment: Moment): TodayView {
  const rows = confirmedRowsOf(records, moment.today);
  const tomorrowCount = confirmedRowsOf(
    records,
    shiftDay(moment.today, 1),
  ).length;
  const evening = isEvening(records, moment);
  return {
    rows: doneLast(rows, row => row.task),
    progress: listProgress(rows),
    tomorrowCount,
    urgesPlanning: evening && tomorrowCount === 0,
    offersReview: evening && canReviewEarly(records, moment.today),
  };
}

export interface GoalsView {
  month: Month;
  standings: GoalStanding[];
  looseTasks: Task[];
  isAheadOfClock: boolean;
}

export function viewGoals(
  records: Records,
  moment: Moment,
): GoalsView | undefined {
  const month = activeMonth(records);
  return (
    month && {
      month,
      standings: standingsOf(records, month),
      looseTasks: doneLast(looseTasksOf(records, month, moment), task => task),
      isAheadOfClock: isMonthAheadOfClock(records, moment.today),
    }
  );
}

export interface ReviewView extends MonthSummary {
  monthId: MonthId;
  nextMonthId: MonthId;
  /** A new month has come, so the review cannot be dismissed. */
  isDue: boolean;
}

export function viewReview(
  records: Records,
  moment: Moment,
): ReviewView | undefined {
  const month = activeMonth(records);
  return (
    month && {
      ...summariseMonth(records, month, moment),
      monthId: month.id,
      nextMonthId: monthAfterReview(month, moment.today),
      isDue: isReviewDue(records, moment.today),
    }
  );
}
