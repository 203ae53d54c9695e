import {StyleSheet} from 'react-native';
import styled, {css} from 'styled-components/native';
import {COLOURS, GUTTER} from './theme';

export const Fill = styled.View`
  flex: 1;
`;

export const Stack = styled.View<{$gap?: number}>`
  gap: ${({$gap = 8}) => $gap}px;
`;

export const Row = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
`;

/** A row whose parts drop to the next line when text is large. */
export const WrapRow = styled.View<{$spread?: boolean}>`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: ${({$spread}) => ($spread ? 'space-between' : 'flex-start')};
  row-gap: 4px;
  column-gap: 8px;
`;

export const Card = styled.View`
  gap: 8px;
  padding: 12px;
  border: 1px solid ${COLOURS.cardBorder};
  border-radius: 8px;
  background-color: ${COLOURS.card};
`;

export const overlay = css`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
`;

export const listRow = css`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
  border-bottom-width: 1px;
  border-color: ${COLOURS.line};
`;

export const ActionBar = styled.View`
  gap: 8px;
  padding: 10px ${GUTTER}px;
  border-top-width: 1px;
  border-color: ${COLOURS.line};
  background-color: ${COLOURS.surface};
`;

/** For props that take a style object. */
export const layout = StyleSheet.create({
  fill: {flex: 1},
  page: {padding: GUTTER, gap: 16},
  list: {padding: GUTTER},
  untouchable: {pointerEvents: 'none'},
});
