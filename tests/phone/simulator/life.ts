import {REMINDER_KINDS} from '../../../types/reminders';
import {seededRandom} from '../../support/random';
import {
  dateAfter,
  DAY,
  HOUR,
  MINUTE,
  wallIn,
  whenIn,
} from '../../support/zones';
import type {Os} from './device';
import {Oracle} from './oracle';
import {Phone} from './phone';
import type {Parts} from './shipped';

const ZONES = [
  'Asia/Seoul',
  'America/Los_Angeles',
  'America/New_York',
  'Europe/London',
  'Australia/Sydney',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'America/Santiago',
];
const TIMES = [
  '20:00',
  '20:00',
  '21:15',
  '23:59',
  '00:00',
  '01:30',
  '02:15',
  '02:30',
  '18:45',
];

/** A seeded year in which a phone's owner does everything that could upset a reminder. */
export async function liveAYear(os: Os, seed: number, parts?: Partial<Parts>) {
  const random = seededRandom(seed);
  const phone = new Phone(os, {
    zone: random.pick(ZONES),
    at: `${dateAfter('2027-01-01', random.below(365))} 12:00`,
    parts,
  });
  const oracle = new Oracle(phone);
  const isAndroid = os === 'android';
  const story: string[] = [];
  let skew = 0;
  let lived = 0;
  let wasOpenedWhileDenied = false;
  phone.exact = !isAndroid || random.chance(0.6);
  phone.lateness = () => (1 + random.below(60)) * MINUTE;

  async function pass(ms: number) {
    lived += ms;
    oracle.anticipate(ms);
    await phone.pass(ms);
    oracle.judge();
  }

  /** With the app closed, Android repairs a change only if it runs the headless task. */
  function needsRepair() {
    oracle.disturb();
    oracle.awaitsLaunch ||=
      isAndroid && phone.skipsHeadless && !phone.isAppInFront;
  }

  const inOrder =
    (...steps: (() => unknown)[]) =>
    async () => {
      for (const step of steps) {
        await step();
      }
    };

  function losesAlarms() {
    oracle.disturb();
    oracle.awaitsLaunch ||= isAndroid;
  }

  async function open() {
    await phone.leave();
    await phone.open();
    oracle.judge();
    oracle.launched();
    wasOpenedWhileDenied = phone.permission === 'denied';
  }

  async function toggle() {
    const kind = random.pick(REMINDER_KINDS);
    oracle.on[kind] = random.chance(0.7);
    oracle.disturb(undefined, [kind]);
    await phone.do(({settings}) =>
      settings.change({[`${kind}Reminder`]: oracle.on[kind]}),
    );
  }

  async function changeTime() {
    oracle.time = random.pick(TIMES);
    oracle.disturb();
    await phone.do(({settings}) => settings.change({eveningTime: oracle.time}));
  }

  async function setPermission(permission: 'granted' | 'denied') {
    await phone.leave();
    needsRepair();
    oracle.awaitsLaunch ||= !isAndroid && wasOpenedWhileDenied;
    await phone.setPermission(permission);
  }

  const events: Record<string, [weight: number, run: () => unknown]> = {
    open: [14, open],
    kill: [10, () => phone.kill()],
    toggle: [4, inOrder(open, toggle)],
    changeTime: [3, inOrder(open, changeTime)],
    language: [
      1,
      inOrder(needsRepair, () =>
        phone.setLanguage(random.pick(['en', 'ko'] as const)),
      ),
    ],
    update: [
      2,
      inOrder(
        () => phone.kill(),
        needsRepair,
        () => phone.update(),
      ),
    ],
    forceStop: [1, inOrder(losesAlarms, () => phone.forceStop())],
    deny: [1, () => setPermission('denied')],
    headless: [2, () => (phone.skipsHeadless = random.chance(0.25))],
    travel: [4, inOrder(needsRepair, () => phone.travel(random.pick(ZONES)))],
    setClock: [
      3,
      async () => {
        const target =
          skew === 0
            ? random.pick([2000, 2 * HOUR, 3 * DAY, 40 * DAY]) *
              random.pick([1, -1])
            : 0;
        needsRepair();
        oracle.disturb(phone.now + target - skew);
        oracle.anticipate(target - skew, true);
        skew = target;
        await phone.setClockOffBy(skew);
      },
    ],
    reboot: [
      3,
      async () => {
        const offMs = random.pick([MINUTE, MINUTE, 9 * HOUR, 2 * DAY]);
        oracle.disturb(phone.now + offMs);
        oracle.anticipate(offMs, true);
        await phone.reboot(offMs);
      },
    ],
    blockChannel: [
      Number(isAndroid),
      () => {
        const kind = random.pick(REMINDER_KINDS);
        oracle.disturb(undefined, [kind]);
        return phone.blockChannel(kind, random.chance(0.25));
      },
    ],
    exactAccess: [
      Number(isAndroid),
      inOrder(
        () => (phone.exact ? losesAlarms() : oracle.disturb()),
        () => phone.setExact(!phone.exact),
      ),
    ],
    failingCalls: [
      2,
      async () => {
        phone.rejects = call =>
          call !== 'getInitialNotification' && random.chance(0.2);
        await open();
        await random.pick([toggle, changeTime])();
        phone.rejects = () => false;
        oracle.disturb();
        oracle.awaitsLaunch = oracle.cancelMayHaveFailed = true;
      },
    ],
  };
  const deck = Object.entries(events).flatMap(([name, [weight]]) =>
    Array<string>(weight).fill(name),
  );

  /** Often until just around the next reminder, where the races are. */
  function nextGap() {
    if (random.chance(0.4)) {
      const tomorrow = dateAfter(wallIn(phone.zone, phone.now).slice(0, 10), 1);
      return Math.max(
        0,
        whenIn(phone.zone, `${tomorrow} ${oracle.time}`) -
          phone.now +
          random.pick([-MINUTE, 0, 1000, 10 * MINUTE]),
      );
    }
    return random.chance(0.01) ? 45 * DAY : random.below(4 * 24 * 60) * MINUTE;
  }

  await open();
  while (lived < 365 * DAY && oracle.faults.length === 0) {
    if (phone.isAppInFront && random.chance(0.6)) {
      await pass(random.below(3) * MINUTE);
    } else {
      await phone.leave();
      await pass(nextGap());
    }
    const name =
      phone.permission === 'denied' && random.chance(0.4)
        ? 'grant'
        : random.pick(deck);
    story.push(`${wallIn(phone.zone, phone.now)} ${phone.zone}: ${name}`);
    await (name === 'grant' ? setPermission('granted') : events[name][1]());
    oracle.judge();
  }
  return {
    counts: oracle.counts,
    faults: oracle.faults.map(
      fault => `Life ${seed}. ${fault}, after:\n${story.slice(-8).join('\n')}`,
    ),
  };
}
