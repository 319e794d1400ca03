import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {EarlierToday} from './EarlierToday';

interface Props {
  ring: ReactNode;
  /** Puts the words beside the ring, for an offer or a short phone. */
  compact?: boolean;
}

/** The ring and the words that go with it. */
export function Centrepiece({
  ring,
  compact = false,
  children,
}: PropsWithChildren<Props>): ReactElement {
  return (
    <View style={[styles.centrepiece, compact && styles.sideBySide]}>
      {ring}
      <View style={[styles.words, compact ? styles.beside : styles.below]}>
        {children}
        <EarlierToday />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  centrepiece: {
    flexGrow: 1,
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    gap: 10,
  },
  sideBySide: {flexDirection: 'row', flexWrap: 'wrap'},
  words: {alignItems: 'center', justifyContent: 'center', gap: 5},
  // As high as a badge and two lines, so that the ring stays put after a tap.
  below: {width: '100%', maxWidth: 290, minHeight: 70},
  // With flexShrink too, Yoga would ignore the basis and never wrap this.
  beside: {flexGrow: 1, flexBasis: 112},
});
