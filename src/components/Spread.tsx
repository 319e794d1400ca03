import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

/** Puts its children at both ends of a line, and wraps when text is large. */
export function Spread({style, ...rest}: ViewProps): ReactElement {
  return <View style={[styles.spread, style]} {...rest} />;
}

const styles = StyleSheet.create({
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
    rowGap: 2,
  },
});
