import type {ReactNode} from 'react';
import {Text, type TextProps} from 'react-native';
import {surface} from '../../lib/Compat/surface';
import {COLOURS, TYPE, type Colour} from '../../styles/theme';

interface AppTextProps extends TextProps {
  children: string;
  variant?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
}

export function AppText({
  children,
  variant = 'body',
  colour = 'text',
  centred,
  style,
  ...props
}: AppTextProps): ReactNode {
  const {size, weight} = TYPE[variant];
  return (
    <Text
      {...surface.textProps(children)}
      {...props}
      style={[
        BASE,
        surface.textStyle(size),
        {fontWeight: weight, color: COLOURS[colour]},
        centred && CENTRED,
        style,
      ]}
    />
  );
}

const BASE = {flexShrink: 1};
const CENTRED = {textAlign: 'center'} as const;
