import {
  GOAL_COLOURS,
  PRIORITIES,
  type DayPlan,
  type Goal,
  type Month,
  type PlanItem,
  type Records,
  type Task,
} from '../../types/records';
import {goal, records, seoul, task, TODAY} from './builders';
import {seededRandom} from './random';

const TASKS_A_DAY = 5;
const TITLES = [
  'Read twenty pages',
  '아침에 삼십 분 달리기',
  'Draft the outline 📝',
  'Call the bank about the card',
  '영어 단어 오십 개 외우기',
];

const dayAt = (offset: number) =>
  new Date(Date.parse(TODAY) + offset * 86_400_000).toISOString().slice(0, 10);

/** `days` of five finished tasks a day up to TODAY, then `open` open tasks, the first five on today's list. */
export function history(days: number, open = 30, seed = 1): Records {
  const random = seededRandom(seed);
  const hex = (length: number) =>
    Array.from({length}, () => random.below(16).toString(16)).join('');
  const newId = () => [8, 4, 4, 4, 12].map(hex).join('-');
  const months: Month[] = [];
  const goals: Goal[] = [];
  const tasks: Task[] = [];
  const dayPlans: DayPlan[] = [];
  const planItems: PlanItem[] = [];

  for (let offset = -days; offset <= 0; offset++) {
    const date = dayAt(offset);
    const stamp = seoul(`${date} 08:00`);
    const monthId = date.slice(0, 7);
    if (months.at(-1)?.id !== monthId) {
      const isActive = TODAY.startsWith(monthId);
      months.push({
        id: monthId,
        startedAt: stamp,
        reviewedAt: isActive ? null : stamp,
        status: isActive ? 'active' : 'closed',
      });
      for (const order of [0, 1, 2]) {
        goals.push(
          goal(`Goal ${order + 1}`, {
            id: newId(),
            monthId,
            order,
            colour: GOAL_COLOURS[order],
            createdAt: stamp,
            lastActivityAt: stamp,
          }),
        );
      }
    }
    const doneAt = offset < 0 ? seoul(`${date} 18:00`) : null;
    dayPlans.push({
      date,
      state: 'confirmed',
      confirmedAt: stamp,
      dayDoneAt: doneAt,
    });
    for (let order = 0; order < (doneAt ? TASKS_A_DAY : open); order++) {
      const createdAt = new Date(
        Date.parse(stamp) + order * 1000,
      ).toISOString();
      const made = task(`${random.pick(TITLES)} ${tasks.length}`, {
        id: newId(),
        goalId: random.chance(0.75) ? random.pick(goals.slice(-3)).id : null,
        priority: random.pick(PRIORITIES),
        dueDate: random.chance(0.3)
          ? dayAt(offset + random.below(30) - 5)
          : null,
        status: doneAt ? 'done' : 'open',
        doneAt,
        createdAt,
        updatedAt: doneAt ?? createdAt,
      });
      tasks.push(made);
      if (order < TASKS_A_DAY) {
        planItems.push({
          id: newId(),
          date,
          taskId: made.id,
          reason: 'filler',
          order,
          checkedAt: doneAt,
        });
      }
    }
  }
  return {...records(), months, goals, tasks, dayPlans, planItems};
}
