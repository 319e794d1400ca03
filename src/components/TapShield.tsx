import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useLastTap} from '../contexts/LastTapContext';
import {metrics} from '../theme/tokens';

/**
 * Takes the second half of a double tap, which would otherwise press whatever
 * has just appeared under the finger, such as Record under a closing dialog.
 */
export function TapShield(): ReactElement | null {
  const tap = useLastTap();
  return tap ? <View collapsable={false} style={[styles.shield, tap]} /> : null;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: metrics.touch,
    height: metrics.touch,
    margin: -metrics.touch / 2,
  },
});
