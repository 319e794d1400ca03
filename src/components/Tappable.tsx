import type {ReactElement} from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useNoteTap} from '../contexts/LastTapContext';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  /** What a screen reader says. No control goes without. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** It stays in place, and each of several quick taps is meant. */
  repeatable?: boolean;
}

export function Tappable({
  label,
  onPress,
  style,
  repeatable = false,
  ...rest
}: Props): ReactElement {
  const noteTap = useNoteTap();
  const press = ({nativeEvent}: GestureResponderEvent): void => {
    // A press by keyboard or screen reader has no place.
    if (!repeatable && nativeEvent?.pageY) {
      noteTap({left: nativeEvent.pageX, top: nativeEvent.pageY});
    }
    onPress();
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={press}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
