import {Fragment, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import Svg, {Line, Path} from 'react-native-svg';
import {AxisLabel} from '../../components/AxisLabel';
import {Tappable} from '../../components/Tappable';
import type {ColorName} from '../../theme/tokens';
import {useColors} from '../../theme/useColors';
import {useScreenSize} from '../../theme/useScreenSize';
import {
  AXIS_WIDTH,
  PLOT_HEIGHT,
  PLOT_TOP,
  bandPath,
  scaleFor,
  steppedPath,
} from './chartScale';

export interface Bar {
  value: number;
  color: ColorName;
  /** Printed under the bar. */
  tick?: string;
  /** Where the dashed target line crosses this bar. */
  level?: number | null;
  /** Shades the plot behind the bar. */
  marked?: boolean;
  action?: {label: string; onPress: () => void};
}

interface Props {
  /** What a screen reader says in place of the drawing. */
  label: string;
  bars: Bar[];
}

const HEIGHT = PLOT_TOP + PLOT_HEIGHT + 20;
const BAR_SHARE = 0.66;

/** A bar chart with all of its bars in view. */
export function BarPlot({label, bars}: Props): ReactElement {
  const colors = useColors();
  const width = useScreenSize().cardWidth;
  const levels = bars.map(bar => bar.level ?? null);
  const marked = bars.map(bar => bar.marked ?? false);
  const highest = Math.max(...bars.flatMap(bar => [bar.value, bar.level ?? 0]));
  const scale = scaleFor(width, bars.length, highest);
  const {slot, xOf, yOf} = scale;
  const spacing = slot * (1 - BAR_SHARE);

  return (
    <View style={styles.plot}>
      <View accessible role="img" aria-label={label}>
        <Svg width={width} height={HEIGHT}>
          <Path d={bandPath(marked, scale)} fill={colors.band} />
          {scale.gridLines.map(value => (
            <Fragment key={value}>
              <Line
                x1={AXIS_WIDTH}
                x2={width}
                y1={yOf(value)}
                y2={yOf(value)}
                stroke={colors.track}
              />
              <AxisLabel anchor="end" x={AXIS_WIDTH - 5} y={yOf(value) + 4}>
                {String(value)}
              </AxisLabel>
            </Fragment>
          ))}
          {bars.map(
            ({tick}, index) =>
              tick !== undefined && (
                <AxisLabel key={index} x={xOf(index + 0.5)} y={HEIGHT - 4}>
                  {tick}
                </AxisLabel>
              ),
          )}
        </Svg>
      </View>
      <View
        testID="bars"
        style={[styles.layer, {left: AXIS_WIDTH + spacing / 2}]}>
        <BarChart
          data={bars.map(bar => ({
            value: bar.value,
            frontColor: colors[bar.color],
          }))}
          width={width - AXIS_WIDTH}
          height={PLOT_HEIGHT}
          maxValue={scale.top}
          barWidth={slot - spacing}
          spacing={spacing}
          barBorderRadius={Math.min(4, slot / 4)}
          initialSpacing={0}
          endSpacing={0}
          yAxisExtraHeight={PLOT_TOP}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideAxesAndRules
          disableScroll
          disablePress
        />
      </View>
      <View style={styles.layer}>
        <Svg width={width} height={HEIGHT}>
          <Path
            testID="target-line"
            d={steppedPath(levels, scale)}
            fill="none"
            stroke={colors.text}
            strokeWidth={1.5}
            strokeDasharray={[4, 3]}
          />
        </Svg>
      </View>
      {/* A bar of zero takes no tap, so each has a full-height column. */}
      <View aria-hidden style={styles.columns}>
        {bars.map(({action}, index) =>
          action ? (
            <Tappable
              key={index}
              {...action}
              tabIndex={-1}
              style={styles.column}
            />
          ) : (
            <View key={index} style={styles.column} />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {height: HEIGHT, overflow: 'hidden'},
  layer: {position: 'absolute', top: 0, left: 0, pointerEvents: 'none'},
  columns: {
    ...StyleSheet.absoluteFill,
    left: AXIS_WIDTH,
    flexDirection: 'row',
  },
  column: {flex: 1},
});
