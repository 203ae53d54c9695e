import type {ReactNode} from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TOUCH_SIZE} from '../../styles/theme';

interface TouchableProps extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Everything that can be tapped: thumb-sized, and visibly pressed or disabled. */
export function Touchable({
  style,
  disabled,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE},
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});
