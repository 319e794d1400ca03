import type {ReactElement} from 'react';
import {Animated, StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import type {ColorName} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {useEased} from './useEased';

export type MeterColors = [from: ColorName, to: ColorName];

interface Props {
  value: number;
  /** The value that fills the bar. */
  outOf: number;
  colors: MeterColors;
}

const LEFT = {x: 0, y: 0};
const RIGHT = {x: 1, y: 0};

export function Meter({value, outOf, colors}: Props): ReactElement {
  const {Gradient} = useServices();
  const palette = useColors();
  const width = useEased(value / outOf).interpolate({
    inputRange: [0, 1],
    outputRange: ['0%', '100%'],
    extrapolate: 'clamp',
  });
  return (
    <View style={[styles.bar, styles.track, {backgroundColor: palette.track}]}>
      <Animated.View style={[styles.bar, {width}]}>
        <Gradient
          colors={colors.map(name => palette[name])}
          start={LEFT}
          end={RIGHT}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {height: 10, borderRadius: 5, overflow: 'hidden'},
  track: {flex: 1},
});
