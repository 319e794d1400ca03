import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {metrics} from '../theme/tokens';
import {useWidths} from '../theme/useWidths';

/** Tiles of equal width, which move to further lines when text is large. */
export function TileRow({children}: PropsWithChildren): ReactElement {
  const share = (useWidths().content + metrics.gap) / Children.count(children);
  const minWidth = Math.floor(share - metrics.gap) - 1;
  return (
    <View style={styles.row}>
      {Children.map(children, tile => (
        <View style={[styles.slot, {minWidth}]}>{tile}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap},
  slot: {flexGrow: 1, maxWidth: '100%'},
});
