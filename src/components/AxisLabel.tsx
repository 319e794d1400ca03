import type {ReactElement} from 'react';
import {Text} from 'react-native-svg';
import {fonts} from '../theme/tokens';
import {useColors} from '../theme/useColors';

interface Props {
  x: number;
  /** The text's baseline. */
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  children: string;
}

/** Text inside an SVG drawing. */
export function AxisLabel({anchor = 'middle', ...rest}: Props): ReactElement {
  return (
    <Text
      textAnchor={anchor}
      fill={useColors().muted}
      fontFamily={fonts.regular}
      fontSize={12}
      {...rest}
    />
  );
}
