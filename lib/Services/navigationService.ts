import type {Layer, LayerOf, Question, Tab} from '../../types/navigation';
import type {Ports} from '../../types/ports';
import type {ReminderKind} from '../../types/reminders';
import type {Day, Moment} from '../../types/time';
import {isReviewDue} from '../Rules/activeMonthRules';
import {preparePlan} from '../Rules/planRules';
import {tapDestination} from '../Rules/reminderTapRules';
import type {StateService} from './stateService';

export interface NavigationService {
  showTab(tab: Tab): void;
  showGoal(goalId: string | null): void;
  /** Closes every layer and shows Today. */
  goHome(): void;
  open(layer: Exclude<Layer, {kind: 'plan'}>): void;
  openPlan(day: Day): void;
  ask(question: Question): void;
  /** Closes that layer and any above it. Closing twice does no harm. */
  close(kind: Layer['kind']): void;
  planLayer(): LayerOf<'plan'> | undefined;
  /** Shows whatever the clock, or a reminder tap that had to wait, now calls for. */
  catchUp(): void;
}

const HOME = {tab: 'today', openGoalId: null} as const;

export function createNavigationService(
  {reminders}: Ports,
  state: StateService,
): NavigationService {
  let waitingTap: {kind: ReminderKind; at: Moment} | undefined;

  const isOpen = (kind: Layer['kind']): boolean =>
    state.getState().layers.some(layer => layer.kind === kind);

  function planLayer(): LayerOf<'plan'> | undefined {
    return state.getState().layers.find(layer => layer.kind === 'plan');
  }

  function open(layer: Layer): void {
    if (!isOpen(layer.kind)) {
      state.setState(({layers}) => ({layers: [...layers, layer]}));
    }
  }

  function showPlan(wanted: Day, above: readonly Layer[] = []): void {
    const {today} = state.readClock();
    const layer: Layer =
      wanted < today
        ? {kind: 'plan', day: today, movedFrom: wanted}
        : {kind: 'plan', day: wanted};
    state.apply((records, context) => preparePlan(records, layer.day, context));
    state.setState({...HOME, layers: [layer, ...above]});
  }

  function followTap(): void {
    if (!waitingTap) {
      return;
    }
    const {records, layers} = state.getState();
    const destination = tapDestination(records, waitingTap.kind, waitingTap.at);
    const isAlreadyThere = destination.screen === 'review' && isOpen('review');
    // Only the plan stores each edit as it is made; any other layer would lose its input.
    if (!isAlreadyThere && layers.some(layer => layer.kind !== 'plan')) {
      return;
    }
    waitingTap = undefined;
    if (isAlreadyThere || !records.settings.onboarded) {
      return;
    }
    if (
      destination.screen === 'plan' &&
      !isReviewDue(records, state.getState().moment.today)
    ) {
      showPlan(destination.day);
    } else {
      state.setState({
        ...HOME,
        layers: destination.screen === 'review' ? [{kind: 'review'}] : [],
      });
    }
  }

  function catchUp(): void {
    const {today} = state.readClock();
    if (state.getState().phase !== 'ready') {
      return;
    }
    followTap();
    const {records, layers} = state.getState();
    const plan = planLayer();
    const isPlanPast = plan !== undefined && plan.day < today;
    // A plan left open since last month gives way to the review, which comes before any new list.
    if (isReviewDue(records, today) && layers.length === (isPlanPast ? 1 : 0)) {
      state.setState({...HOME, layers: [{kind: 'review'}]});
    } else if (isPlanPast) {
      showPlan(plan.day, layers.slice(1));
    }
  }

  reminders.onOpen(({kind}) => {
    waitingTap = {kind, at: state.readClock()};
    catchUp();
  });

  return {
    planLayer,
    catchUp,
    showTab: tab => state.setState({tab, openGoalId: null}),
    showGoal: openGoalId => state.setState({openGoalId}),
    goHome() {
      state.setState({...HOME, layers: []});
      catchUp();
    },
    open,
    ask: question => open({kind: 'question', question}),
    openPlan(day) {
      catchUp();
      if (!isOpen('review')) {
        showPlan(day);
      }
    },
    close(kind) {
      const {layers} = state.getState();
      const index = layers.findIndex(layer => layer.kind === kind);
      if (index >= 0) {
        state.setState({layers: layers.slice(0, index)});
        catchUp();
      }
    },
  };
}
