import type {ReactNode} from 'react';
import type {DateData} from 'react-native-calendars';
import styled from 'styled-components/native';
import {usePlannerState} from '../../lib/Hooks/usePlanner';
import {useWording} from '../../lib/Hooks/useWording';
import {COLOURS} from '../../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface CalendarDayProps {
  date?: DateData;
  marking?: {selected?: boolean};
  onPress?(date?: DateData): void;
}

/** Marks today by the app's clock: the library's own asks the engine, whose zone can be stale. */
export function CalendarDay({
  date,
  marking,
  onPress,
}: CalendarDayProps): ReactNode {
  const {dates} = useWording();
  const today = usePlannerState(state => state.moment.today);
  if (!date) {
    return null;
  }
  const isChosen = marking?.selected === true;
  return (
    <Cell
      aria-label={dates.day(date.dateString)}
      $isChosen={isChosen}
      $isToday={date.dateString === today}
      onPress={() => onPress?.(date)}>
      <AppText colour={isChosen ? 'surface' : 'text'} centred>
        {String(date.day)}
      </AppText>
    </Cell>
  );
}

const Cell = styled(Touchable)<{$isChosen: boolean; $isToday: boolean}>`
  align-self: stretch;
  min-width: 0;
  justify-content: center;
  border-radius: 5px;
  background-color: ${({$isChosen, $isToday}) => {
    if ($isChosen) {
      return COLOURS.navy;
    }
    return $isToday ? COLOURS.selected : COLOURS.surface;
  }};
`;
