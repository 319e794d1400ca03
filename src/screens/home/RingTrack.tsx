import type {ComponentPropsWithRef, ReactElement} from 'react';
import {Animated} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {useEased} from '../../components/useEased';
import {useColors} from '../../theme/useColors';

const STROKE = 10;

// Animated adds `collapsable`, which is for views and means nothing to a shape.
const Arc = Animated.createAnimatedComponent(
  ({
    collapsable: _,
    ...shape
  }: ComponentPropsWithRef<typeof Circle> & {collapsable?: boolean}) => (
    <Circle {...shape} />
  ),
);

interface Props {
  size: number;
  filled: number;
}

export function RingTrack({size, filled}: Props): ReactElement {
  const colors = useColors();
  const centre = size / 2;
  const r = centre - STROKE / 2;
  const around = 2 * Math.PI * r;
  const circle = {cx: centre, cy: centre, r, fill: 'none', strokeWidth: STROKE};
  const unfilled = useEased(filled).interpolate({
    inputRange: [0, 1],
    // Past the whole length, or the round cap would leave a dot at zero.
    outputRange: [around + 1, 0],
    extrapolate: 'clamp',
  });

  return (
    <Svg aria-hidden width={size} height={size}>
      <Circle {...circle} stroke={colors.track} />
      <Arc
        {...circle}
        stroke={colors.accent}
        strokeLinecap="round"
        strokeDasharray={[around, 2 * around]}
        strokeDashoffset={unfilled}
        transform={`rotate(-90 ${centre} ${centre})`}
      />
    </Svg>
  );
}
