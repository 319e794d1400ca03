import {Ionicons} from '@react-native-vector-icons/ionicons/static';
import type {ComponentProps, ReactElement} from 'react';
import type {ColorName} from '../theme/tokens';
import {useColors} from '../theme/useColors';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons only accompany words, so screen readers skip them. */
export function Icon({name, size = 20, color = 'accent'}: Props): ReactElement {
  return (
    <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />
  );
}
