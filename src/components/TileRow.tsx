import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics} from '../theme/tokens';
import {useScreenSize} from '../theme/useScreenSize';

/** A tile gives up a little of its share to a neighbour with a long value. */
const LEAST_SHARE = 0.92;

/** Tiles of equal width, which move to further lines when text is large. */
export function TileRow({children}: PropsWithChildren): ReactElement {
  const share =
    (useScreenSize().contentWidth + metrics.gap) / Children.count(children);
  const minWidth = (share - metrics.gap) * LEAST_SHARE;
  return (
    <View style={styles.row}>
      {Children.map(children, tile => (
        <View style={styles.slot}>
          <View style={[styles.slot, {minWidth}]}>{tile}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap},
  slot: {flexGrow: 1, maxWidth: '100%'},
});
