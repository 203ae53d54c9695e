import type {Goal, Reason, Task} from '../../types/records';
import type {Day, Moment} from '../../types/time';
import {daysBetween} from '../Helpers/localDayHelper';
import {idleDays, isIdle} from './progressRules';

export type Evidence =
  | {label: 'overdue' | 'dueIn' | 'idle'; days: number}
  | {
      label:
        | 'missedToday'
        | 'missedYesterday'
        | 'missed'
        | 'dueToday'
        | 'dueTomorrow'
        | 'important'
        | 'wasIdle'
        | 'nextUp'
        | 'added';
      days?: undefined;
    };

export interface Picked {
  reason: Reason;
  day: Day;
  task: Task;
  goal: Goal | undefined;
}

function missedEvidence(daysAhead: number): Evidence {
  if (daysAhead === 0) {
    return {label: 'missedYesterday'};
  }
  return {label: daysAhead === 1 ? 'missedToday' : 'missed'};
}

function dueEvidence(days: number): Evidence {
  if (days < 0) {
    return {label: 'overdue', days: -days};
  }
  if (days > 1) {
    return {label: 'dueIn', days};
  }
  return {label: days === 0 ? 'dueToday' : 'dueTomorrow'};
}

function idleEvidence(goal: Goal, moment: Moment): Evidence {
  return isIdle(goal, moment)
    ? {label: 'idle', days: idleDays(goal, moment)}
    : {label: 'wasIdle'};
}

/** What can truthfully be said today of why a task was picked, whatever was edited since. */
export function evidenceFor(
  {reason, day, task, goal}: Picked,
  moment: Moment,
): Evidence {
  if (reason === 'added_by_user') {
    return {label: 'added'};
  }
  if (reason === 'missed') {
    return missedEvidence(daysBetween(moment.today, day));
  }
  if (reason === 'due_soon' && task.dueDate !== null) {
    return dueEvidence(daysBetween(moment.today, task.dueDate));
  }
  if (reason === 'idle_goal' && goal) {
    return idleEvidence(goal, moment);
  }
  return {
    label:
      reason === 'important' && task.priority === 'high'
        ? 'important'
        : 'nextUp',
  };
}
