import type {Settings} from '../../types/records';
import type {Instant} from '../../types/time';
import {HOUR_MS} from '../Helpers/wallClockHelper';

const INTERSTITIAL_GAP_MS = 3 * HOUR_MS;

export function mayShowInterstitial(
  {lastInterstitialAt}: Settings,
  now: Instant,
): boolean {
  return (
    lastInterstitialAt === null ||
    now - Date.parse(lastInterstitialAt) > INTERSTITIAL_GAP_MS
  );
}
