import type {Ports} from '../../types/ports';
import type {Reminder, ReminderKind} from '../../types/reminders';
import type {WallTime} from '../../types/time';
import {readMoment} from '../Helpers/wallClockHelper';
import {
  isStillOwed,
  REMINDER_IDS,
  wantedReminders,
} from '../Rules/reminderRules';

export type RunStyle = 'afterDelivery' | 'renew' | 'reschedule';

/** Makes the system's alarms for one kind of reminder match the rules. */
export interface SchedulingService {
  schedule(kind: ReminderKind, time: WallTime, style: RunStyle): Promise<void>;
  cancel(kind: ReminderKind): Promise<void>;
}

/** Lets every call finish before reporting a failure, so that none overlaps the next run. */
async function allOrFirstError(calls: Promise<void>[]): Promise<void> {
  await Promise.allSettled(calls);
  await Promise.all(calls);
}

export function createSchedulingService({
  reminders,
  reminderSystem,
  clock,
  host,
}: Ports): SchedulingService {
  /** The ids of alarms that are running late and must still arrive. */
  async function owedIds(time: WallTime): Promise<string[]> {
    const late = await reminderSystem.lateAlarms().catch(error => {
      host.logError('Listing late alarms failed', error);
      return [];
    });
    const moment = readMoment(clock);
    return late
      .filter(alarm => isStillOwed(alarm, time, moment))
      .map(alarm => alarm.id);
  }

  async function replace(reminder: Reminder, style: RunStyle): Promise<void> {
    try {
      if (style === 'reschedule') {
        await reminders.cancel(reminder.id);
      }
    } finally {
      await reminders.schedule(reminder);
    }
  }

  async function arm(
    kind: ReminderKind,
    time: WallTime,
    style: RunStyle,
    owed: readonly string[],
  ): Promise<void> {
    const wanted = wantedReminders(
      kind,
      time,
      readMoment(clock),
      reminderSystem.repeatsByTimeOfDay,
    );
    const unwanted = REMINDER_IDS[kind].filter(
      id => !owed.includes(id) && wanted.every(reminder => reminder.id !== id),
    );
    try {
      await allOrFirstError([
        // A late evening alarm shares its id with tomorrow's, so it is shown before it is replaced.
        ...wanted
          .filter(({id}) => owed.includes(id))
          .map(reminder => reminderSystem.showNow(reminder)),
        // A listed alarm may not be armed, so each is created again.
        ...wanted.map(reminder => replace(reminder, style)),
        ...unwanted.map(id => reminders.cancel(id)),
      ]);
    } catch (error) {
      if (wanted[0].at > clock.now()) {
        throw error;
      }
      // The first instant passed while we worked, so the system refused it.
      await arm(kind, time, style, []);
    }
  }

  return {
    async schedule(kind, time, style) {
      // An alarm that has just fired can still be listed, and is not late.
      await arm(
        kind,
        time,
        style,
        style === 'afterDelivery' ? [] : await owedIds(time),
      );
    },
    // Tried twice: a reminder left behind would go on arriving until the app is next opened.
    cancel: kind =>
      allOrFirstError(
        REMINDER_IDS[kind].map(id =>
          reminders.cancel(id).catch(() => reminders.cancel(id)),
        ),
      ),
  };
}
