import type {ReactNode} from 'react';
import styled from 'styled-components/native';
import {COLOURS, type Colour} from '../../styles/theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const TONES = {
  primary: {text: 'surface', fill: 'navy', border: 'navy'},
  quiet: {text: 'navy', fill: 'surface', border: 'navy'},
  destructive: {text: 'destructive', fill: 'surface', border: 'destructive'},
} satisfies Record<string, Record<string, Colour>>;

interface ButtonProps {
  label: string;
  /** For a screen reader, when the label alone is ambiguous. */
  fullLabel?: string;
  tone?: keyof typeof TONES;
  disabled?: boolean;
  /** Its share of the spare width in a row. */
  grow?: number;
  onPress(): void;
}

export function Button({
  label,
  fullLabel,
  tone = 'primary',
  disabled,
  grow = 0,
  onPress,
}: ButtonProps): ReactNode {
  return (
    <Face
      aria-label={fullLabel}
      $tone={tone}
      $grow={grow}
      disabled={disabled}
      onPress={() => onPress()}>
      <AppText colour={TONES[tone].text} centred>
        {label}
      </AppText>
    </Face>
  );
}

const Face = styled(Touchable)<{$tone: keyof typeof TONES; $grow: number}>`
  flex-grow: ${({$grow}) => $grow};
  flex-shrink: ${({$grow}) => $grow};
  max-width: 100%;
  justify-content: center;
  padding: 14px;
  border: 1px solid ${({$tone}) => COLOURS[TONES[$tone].border]};
  border-radius: 5px;
  background-color: ${({$tone}) => COLOURS[TONES[$tone].fill]};
`;
