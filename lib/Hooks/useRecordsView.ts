import {useMemo} from 'react';
import type {Records} from '../../types/records';
import type {Moment} from '../../types/time';
import {usePlannerState} from './usePlanner';

/** Runs a rule again only when the records or the minute change. `view` must keep its identity. */
export function useRecordsView<T>(
  view: (records: Records, moment: Moment) => T,
): T {
  const records = usePlannerState(state => state.records);
  const moment = usePlannerState(state => state.moment);
  return useMemo(() => view(records, moment), [view, records, moment]);
}
