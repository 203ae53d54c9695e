/** `YYYY-MM-DD`, with no zone. Days, months and wall times all sort as text. */
export type Day = string;
/** `YYYY-MM` */
export type MonthId = string;
/** `HH:mm` */
export type WallTime = string;
/** Milliseconds since the epoch. */
export type Instant = number;

export interface Zone {
  /** Minutes east of UTC. */
  offsetAt(instant: Instant): number;
}

export interface Clock extends Zone {
  now(): Instant;
  zoneId(): string;
}

/** One reading of the clock. */
export interface Moment extends Zone {
  now: Instant;
  /** `now` as it is stored. */
  stamp: string;
  today: Day;
  time: WallTime;
  zoneId: string;
}

/** All that a rule may know of the world when it changes the records. */
export interface RuleContext extends Moment {
  newId(): string;
}
