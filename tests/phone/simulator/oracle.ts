import {REMINDER_KINDS, type ReminderKind} from '../../../types/reminders';
import {
  dateAfter,
  HOUR,
  isLastOfMonth,
  wallIn,
  whenIn,
} from '../../support/zones';
import type {Delivery, Phone} from './phone';

const LATE_WINDOW = 3 * HOUR;

const FAULTS = {missed: 0, wrongTime: 0, doubled: 0, afterOff: 0};

export const NO_COUNTS = {
  onTime: 0,
  /** Held back by Android, or due while the phone was off or the clock jumped. */
  late: 0,
  /** Not shown because permission was off, the channel blocked, the phone off or the time jumped over. */
  impossible: 0,
  /** Missed or mistimed under a documented limit, or after a rejected call and before the next launch. */
  underLimit: 0,
  /** Arrived with its toggle off, because the system rejected the cancellation. */
  cancelRejected: 0,
  ...FAULTS,
};
export type Counts = typeof NO_COUNTS;

interface Occasion {
  kind: ReminderKind;
  at: number;
  /** False when a documented limit means that it need not arrive. */
  isOwed: boolean;
  canArrive: boolean;
  arrivesBy: number;
  hasArrived: boolean;
}

/** Judges deliveries by what the user asked for. It never looks at the app or at its alarms. */
export class Oracle {
  counts = {...NO_COUNTS};
  faults: string[] = [];
  on = {evening: true, monthEnd: true};
  time = '20:00';
  /** A documented limit holds until the app is next opened. */
  awaitsLaunch = false;
  /** Only a rejected call excuses a reminder whose toggle is off. */
  cancelMayHaveFailed = false;
  /** On iOS no month end before this wall time is scheduled again with the app closed. */
  private furthestWall = '';
  private occasions: Occasion[] = [];

  constructor(private phone: Phone) {}

  private get wall() {
    return wallIn(this.phone.zone, this.phone.now);
  }

  launched() {
    this.awaitsLaunch = this.cancelMayHaveFailed = false;
    this.furthestWall = this.wall;
  }

  /** Notes each time that the wall clock will show the evening time in the next `ms`. */
  anticipate(ms: number, isPassedBy = false) {
    const {zone, now, os, permission, channels, exact, skipsHeadless} =
      this.phone;
    for (
      let date = dateAfter(this.wall.slice(0, 10), -1);
      whenIn(zone, `${date} ${this.time}`) <= now + ms;
      date = dateAfter(date, 1)
    ) {
      const wall = `${date} ${this.time}`;
      const at = whenIn(zone, wall);
      const isSkippedTime = wallIn(zone, at) !== wall;
      for (const kind of REMINDER_KINDS) {
        if (
          at > now &&
          this.on[kind] &&
          (kind === 'evening' || isLastOfMonth(date))
        ) {
          this.awaitsLaunch ||=
            isSkippedTime && os === 'android' && skipsHeadless;
          const isIosLimit =
            os === 'ios' &&
            (isSkippedTime ||
              (kind === 'monthEnd' && wall <= this.furthestWall));
          const canArrive =
            permission === 'granted' &&
            !channels.get(kind)?.blocked &&
            !isPassedBy;
          const arrivesBy = Math.max(
            isPassedBy ? now + ms : at,
            at + (exact ? 0 : LATE_WINDOW),
          );
          this.occasions.push({
            kind,
            at,
            canArrive,
            isOwed: canArrive && !isIosLimit && !this.awaitsLaunch,
            arrivesBy,
            hasArrived: false,
          });
        }
      }
    }
  }

  /** Something has happened that may cost a reminder which is running late, or bring it at `until`. */
  disturb(until = -Infinity, kinds: readonly ReminderKind[] = REMINDER_KINDS) {
    for (const occasion of this.occasions.filter(
      ({kind, hasArrived}) => kinds.includes(kind) && !hasArrived,
    )) {
      occasion.isOwed = false;
      occasion.arrivesBy = Math.max(occasion.arrivesBy, until);
    }
  }

  private verdict({kind, at}: Delivery): keyof Counts {
    const inReach = this.occasions.filter(
      each => each.kind === kind && each.at <= at && at <= each.arrivesBy,
    );
    const occasion = inReach.findLast(({hasArrived}) => !hasArrived);
    if (occasion && this.on[kind]) {
      occasion.hasArrived = true;
      return at === occasion.at ? 'onTime' : 'late';
    }
    if (!this.on[kind]) {
      return this.cancelMayHaveFailed ? 'cancelRejected' : 'afterOff';
    }
    if (this.awaitsLaunch) {
      return 'underLimit';
    }
    return inReach.length > 0 ? 'doubled' : 'wrongTime';
  }

  private count(verdict: keyof Counts, what: string) {
    this.counts[verdict]++;
    if (verdict in FAULTS) {
      this.faults.push(
        `${verdict}: ${what}, set for ${this.time} in ${this.phone.zone}`,
      );
    }
  }

  judge() {
    const {deliveries, now, zone} = this.phone;
    deliveries
      .splice(0)
      .forEach(delivery =>
        this.count(
          this.verdict(delivery),
          `${delivery.kind} at ${delivery.wall}`,
        ),
      );
    const isOver = ({at, arrivesBy, hasArrived}: Occasion) =>
      now > Math.max(arrivesBy, hasArrived ? 0 : at + LATE_WINDOW) || now < at;
    for (const {kind, at, isOwed, canArrive} of this.occasions.filter(
      each => isOver(each) && !each.hasArrived,
    )) {
      const excuse = canArrive ? 'underLimit' : 'impossible';
      this.count(isOwed ? 'missed' : excuse, `${kind} at ${wallIn(zone, at)}`);
    }
    this.occasions = this.occasions.filter(each => !isOver(each));
    this.furthestWall = [this.furthestWall, this.wall].sort()[1];
  }
}
