import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {metrics, softShadow} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  ground?: 'card' | 'tint';
  disabled?: boolean;
  repeatable?: boolean;
}

export function RoundButton({
  icon,
  ground = 'card',
  ...rest
}: Props): ReactElement {
  const backgroundColor = useColors()[ground];
  return (
    <Tappable {...rest} style={[styles.button, {backgroundColor}]}>
      <Icon name={icon} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: metrics.touch,
    height: metrics.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: metrics.pillRadius,
    boxShadow: softShadow,
  },
});
