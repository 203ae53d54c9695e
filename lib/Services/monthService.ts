import {shiftDay} from '../Helpers/localDayHelper';
import {canReviewEarly} from '../Rules/activeMonthRules';
import {isConfirmed} from '../Rules/dayListRules';
import type {NewGoal} from '../Rules/goalRules';
import {returnToClockMonth} from '../Rules/monthReturnRules';
import {beginNextMonth, startFirstMonth} from '../Rules/monthRules';
import type {NavigationService} from './navigationService';
import type {ReminderService} from './reminderService';
import type {StateService} from './stateService';

export interface MonthService {
  startFirst(goals: readonly NewGoal[], withReminders: boolean): void;
  beginNext(carriedIds: readonly string[], goals: readonly NewGoal[]): void;
  returnToClock(): void;
}

export function createMonthService(
  state: StateService,
  navigation: NavigationService,
  reminders: ReminderService,
): MonthService {
  return {
    startFirst(goals, withReminders) {
      state.apply((records, context) =>
        startFirstMonth(records, goals, withReminders, context),
      );
      if (withReminders) {
        reminders.renew();
        reminders.askPermission();
      }
    },
    beginNext(carriedIds, goals) {
      const {today} = state.readClock();
      const tomorrow = shiftDay(today, 1);
      const before = state.getState().records;
      state.apply((records, context) =>
        beginNextMonth(records, carriedIds, goals, context),
      );
      if (state.getState().records === before) {
        return;
      }
      navigation.goHome();
      if (canReviewEarly(before, today) && !isConfirmed(before, tomorrow)) {
        navigation.openPlan(tomorrow);
      }
    },
    returnToClock: () => state.apply(returnToClockMonth),
  };
}
