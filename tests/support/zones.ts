// The tests' own view of time zones, straight from Intl. It shares no code with the app's.

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

const formatters = new Map<string, Intl.DateTimeFormat>();
const dailyOffsets = new Map<string, number>();

function askIntl(zone: string, instant: number) {
  if (!formatters.has(zone)) {
    formatters.set(
      zone,
      new Intl.DateTimeFormat('sv-SE', {
        timeZone: zone,
        dateStyle: 'short',
        timeStyle: 'medium',
      }),
    );
  }
  const wall = Date.parse(
    `${formatters.get(zone)!.format(instant).replace(' ', 'T')}Z`,
  );
  return Math.round((wall - instant) / MINUTE);
}

function offsetOnDay(zone: string, day: number) {
  const key = `${zone} ${day}`;
  if (!dailyOffsets.has(key)) {
    dailyOffsets.set(key, askIntl(zone, day * DAY));
  }
  return dailyOffsets.get(key)!;
}

/** Minutes east of UTC. */
export function offsetIn(zone: string, instant: number) {
  const day = Math.floor(instant / DAY);
  const offset = offsetOnDay(zone, day);
  return offset === offsetOnDay(zone, day + 1)
    ? offset
    : askIntl(zone, instant);
}

/** `2027-01-13 20:00` */
export const wallIn = (zone: string, instant: number) =>
  new Date(instant + offsetIn(zone, instant) * MINUTE)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');

/** When `zone` first shows `wall`. A skipped time moves forward by the gap. */
export function whenIn(zone: string, wall: string) {
  const asUtc = Date.parse(`${wall.replace(' ', 'T')}:00Z`);
  const guesses = [-2, 2].map(
    days => asUtc - offsetIn(zone, asUtc + days * DAY) * MINUTE,
  );
  const matches = guesses.filter(guess => wallIn(zone, guess) === wall);
  return matches.length > 0 ? Math.min(...matches) : Math.max(...guesses);
}

export const dateAfter = (date: string, days: number) =>
  new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

export const isLastOfMonth = (date: string) =>
  dateAfter(date, 1).endsWith('-01');
