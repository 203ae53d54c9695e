import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {COLOURS, type Colour} from '../../styles/theme';
import {AppText} from './AppText';

const TONES = {
  plain: {fill: 'line', text: 'secondary'},
  accent: {fill: 'selected', text: 'onSelected'},
  urgent: {fill: 'error', text: 'onError'},
  done: {fill: 'done', text: 'onDone'},
} satisfies Record<string, Record<string, Colour>>;

export interface TagProps {
  label: string;
  tone?: keyof typeof TONES;
}

export function Tag({label, tone = 'plain'}: TagProps): ReactNode {
  return (
    <Pill $fill={TONES[tone].fill}>
      <AppText variant="label" colour={TONES[tone].text}>
        {label}
      </AppText>
    </Pill>
  );
}

const Pill = styled.View<{$fill: Colour}>`
  max-width: 100%;
  padding: 2px 6px;
  border-radius: 4px;
  background-color: ${({$fill}) => COLOURS[$fill]};
`;
