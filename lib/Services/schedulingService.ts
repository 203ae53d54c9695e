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
  /** A late alarm cannot be left to the system: listed is not armed, and the run replaces it anyway. */
  async function showIfLate(kind: ReminderKind, time: WallTime): Promise<void> {
    const late = await reminderSystem.lateAlarms();
    const moment = readMoment(clock);
    const owed = late.find(
      alarm =>
        REMINDER_IDS[kind].includes(alarm.id) &&
        isStillOwed(alarm, time, moment),
    );
    if (owed) {
      await reminderSystem.showNow({id: owed.id, kind});
    }
  }

  /** Tried twice: a reminder left behind would go on arriving until the app is next opened. */
  function cancel(id: string): Promise<void> {
    return reminders.cancel(id).catch(() => reminders.cancel(id));
  }

  async function replace(reminder: Reminder, style: RunStyle): Promise<void> {
    try {
      if (style === 'reschedule') {
        await cancel(reminder.id);
      }
    } finally {
      await reminders.schedule(reminder);
    }
  }

  async function arm(
    kind: ReminderKind,
    time: WallTime,
    style: RunStyle,
  ): Promise<void> {
    const wanted = wantedReminders(
      kind,
      time,
      readMoment(clock),
      reminderSystem.repeatsByTimeOfDay,
    );
    const unwanted = REMINDER_IDS[kind].filter(id =>
      wanted.every(reminder => reminder.id !== id),
    );
    try {
      await allOrFirstError([
        ...wanted.map(reminder => replace(reminder, style)),
        ...unwanted.map(cancel),
      ]);
    } catch (error) {
      if (wanted[0].at > clock.now()) {
        throw error;
      }
      // The first instant passed while we worked, so the system refused it.
      await arm(kind, time, style);
    }
  }

  return {
    async schedule(kind, time, style) {
      // An alarm that has just fired can still be listed, and is not late.
      if (style !== 'afterDelivery') {
        await showIfLate(kind, time).catch(error =>
          host.logError('Showing a late reminder failed', error),
        );
      }
      await arm(kind, time, style);
    },
    cancel: kind => allOrFirstError(REMINDER_IDS[kind].map(cancel)),
  };
}
