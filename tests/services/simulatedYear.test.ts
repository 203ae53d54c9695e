import assert from 'node:assert/strict';
import {viewGoals} from '../../lib/Rules/screenRules';
import {PlannerLife} from '../support/plannerLife';
import {launch, type World} from '../support/world';

function audit(world: World, expected: Map<string, boolean>) {
  const {tasks, goals, months, dayPlans, planItems} = world.records;
  const {today} = world.state.moment;
  assert.equal(tasks.length, expected.size, 'a task was lost or duplicated');
  assert(
    tasks.every(
      ({title, status, doneAt}) =>
        expected.get(title) === (status === 'done') &&
        (status === 'done') === (doneAt !== null),
    ),
    'a task has the wrong status',
  );
  const goalIds = new Set(goals.map(({id}) => id));
  assert(
    tasks.every(({goalId}) => goalId === null || goalIds.has(goalId)),
    'a task has lost its goal',
  );
  assert.equal(months.filter(({status}) => status === 'active').length, 1);
  assert.equal(
    new Set(dayPlans.map(({date}) => date)).size,
    dayPlans.length,
    'a day has two plans',
  );
  const listed = planItems
    .filter(({date}) => date >= today)
    .map(({date, taskId}) => date + taskId);
  assert.equal(
    new Set(listed).size,
    listed.length,
    'a task is on a list twice',
  );

  const {standings} = viewGoals(world.records, world.state.moment)!;
  assert.equal(
    standings.map(({goal}) => goal.order).join(''),
    '012'.slice(0, standings.length),
  );
  for (const {goal, progress} of standings) {
    const own = tasks
      .filter(({goalId}) => goalId === goal.id)
      .map(({title}) => expected.get(title));
    const done = own.filter(Boolean).length;
    assert.equal(
      progress.percent,
      own.length && Number((BigInt(done) * 100n) / BigInt(own.length)),
    );
    assert.equal(
      goal.reachedAt !== null,
      own.length > 0 && done === own.length,
      'reachedAt differs from a recount',
    );
  }
}

test.each([1, 2, 3])(
  'year %i: no task is lost or duplicated, and progress always equals a recount',
  async seed => {
    const world = await launch();
    const life: PlannerLife = new PlannerLife(world, seed, () =>
      audit(world, life.expected),
    );
    await life.live(200);
    await life.liveThroughWrongClock();
    await life.live(165);
    await world.launch();
    audit(world, life.expected);
    expect(
      Object.entries(life.counts).filter(([, count]) => count < 5),
    ).toEqual([]);
    expect(world.records.months).toHaveLength(13);
  },
);
