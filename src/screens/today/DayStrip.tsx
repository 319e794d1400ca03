import type {ReactElement} from 'react';
import Svg, {Circle, G, Line, Path, Rect} from 'react-native-svg';
import {AxisLabel} from '../../components/AxisLabel';
import type {PacedDay} from '../../pace/day';
import type {Instant} from '../../pace/time';
import {formatInstant, type TimeFormat} from '../../text/times';
import {useColors} from '../../theme/useColors';
import {useScreenSize} from '../../theme/useScreenSize';
import {STRIP_INSET, layOutStrip} from './stripLayout';

interface Props {
  day: PacedDay;
  now: Instant;
  next: Instant | null;
  format: TimeFormat;
}

const LABEL_WIDTHS: Record<TimeFormat, number> = {'24h': 34, '12h': 52};
const ABOVE = 18;
const BELOW = 24;

export function DayStrip({day, now, next, format}: Props): ReactElement {
  const colors = useColors();
  const width = useScreenSize().cardWidth;
  const {xOf, radius, dots, reach, labels} = layOutStrip(
    day,
    now,
    width,
    LABEL_WIDTHS[format],
  );
  const half = reach + STRIP_INSET;
  const opens = xOf(day.frame.windowStart) - STRIP_INSET;
  const closes = xOf(day.frame.windowEnd) + STRIP_INSET;

  return (
    <Svg width={width} height={ABOVE + 2 * half + BELOW}>
      <G transform={`translate(0 ${ABOVE + half})`}>
        <Line x2={width} stroke={colors.track} strokeWidth={2} />
        <Rect
          x={opens}
          y={-half}
          width={closes - opens}
          height={2 * half}
          rx={STRIP_INSET}
          fill={colors.band}
        />
        <Path
          d={`M${xOf(now)} ${half + 4}V${-half - 3}l-3 -4h6l-3 4`}
          fill={colors.text}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {next !== null && (
          <Circle
            cx={xOf(next)}
            r={4.5}
            fill={colors.card}
            stroke={colors.accent}
            strokeWidth={1.5}
          />
        )}
        {dots.map(({x, y}, index) => (
          <Circle key={index} cx={x} cy={y} r={radius} fill={colors.accent} />
        ))}
        {labels.map(({x, instant}) => (
          <AxisLabel key={instant} x={x} y={half + BELOW - 4}>
            {formatInstant(instant, format).replace(':00 ', ' ')}
          </AxisLabel>
        ))}
      </G>
    </Svg>
  );
}
