import {liveAYear} from './simulator/life';
import {NO_COUNTS, type Counts} from './simulator/oracle';
import type {Os} from './simulator/device';
import type {Parts} from './simulator/shipped';

const LIVES = Number(process.env.LIVES ?? 20);

async function live(os: Os, lives: number, parts?: Partial<Parts>) {
  const totals = {...NO_COUNTS};
  const faults: string[] = [];
  for (let seed = 1; seed <= lives; seed++) {
    const life = await liveAYear(os, seed, parts);
    (Object.keys(totals) as (keyof Counts)[]).forEach(
      verdict => (totals[verdict] += life.counts[verdict]),
    );
    faults.push(...life.faults);
  }
  return {totals, faults};
}

test.each<Os>(['android', 'ios'])(
  `${LIVES} random years on %s: none missed, mistimed, doubled or after its toggle went off`,
  async os => {
    const {totals, faults} = await live(os, LIVES);
    process.stdout.write(`${os}: ${JSON.stringify(totals)}\n`);
    expect(faults).toEqual([]);
    // The limits must not be allowed to excuse everything.
    expect(totals.onTime + totals.late).toBeGreaterThan(LIVES * 150);
  },
  LIVES * 10_000,
);

test.each<[Os, Partial<Parts>]>([
  ['ios', {iosPatch: false}],
  ['android', {receiverActions: []}],
  ['android', {zoneSafeClock: false}],
])('the oracle finds faults on %s with %j', async (os, parts) => {
  expect((await live(os, 8, parts)).faults).not.toEqual([]);
});
