import {readMoment} from '../../lib/Helpers/wallClockHelper';
import type {RuleContext} from '../../types/time';
import {SEOUL} from './builders';
import {offsetIn, whenIn} from './zones';

let idsMade = 0;
export const newId = () => `id-${++idsMade}`;

export const atInstant = (instant: number, zone: string): RuleContext => ({
  ...readMoment({
    now: () => instant,
    zoneId: () => zone,
    offsetAt: other => offsetIn(zone, other),
  }),
  newId,
});

export const at = (wall: string, zone = SEOUL) =>
  atInstant(whenIn(zone, wall), zone);
