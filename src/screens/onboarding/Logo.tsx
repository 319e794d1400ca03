import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {useColors} from '../../theme/useColors';

/** The drawing in assets/logo.svg. */
export function Logo({size}: {size: number}): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 120 120">
      <Circle cx={60} cy={60} r={60} fill={colors.brand} />
      <G fill="none" strokeWidth={7} strokeLinecap="round">
        <Path d="M60 23a37 37 0 1 1-36.4 30.6" stroke={colors.onHeroMuted} />
        <Path d="M52 48v24M68 48v24" stroke={colors.onHero} />
      </G>
    </Svg>
  );
}
