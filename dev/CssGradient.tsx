import type {ReactElement} from 'react';
import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../src/services/Services';

/** Stands in for the phones' native gradient view. */
export function CssGradient({
  colors,
  start,
  end,
  style,
}: GradientProps): ReactElement {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${colors.join()})`;
  return <View style={[style, {backgroundImage} as ViewStyle]} />;
}
