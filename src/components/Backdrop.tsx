import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useServices} from '../contexts/ServicesContext';
import {metrics} from '../theme/tokens';
import {useColors} from '../theme/useColors';

const TOP_LEFT = {x: 0, y: 0};
const BOTTOM_RIGHT = {x: 1, y: 1};

/** The gradient behind every screen, and a column no wider than a large phone. */
export function Backdrop({children}: PropsWithChildren): ReactElement {
  const {Gradient} = useServices();
  const colors = useColors();
  return (
    <SafeAreaView edges={['left', 'right']} style={styles.backdrop}>
      <Gradient
        colors={[colors.backgroundFrom, colors.backgroundTo]}
        start={TOP_LEFT}
        end={BOTTOM_RIGHT}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.column}>{children}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: metrics.maxScreenWidth},
});
