import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Words} from './Words';

/** The small capitals that name a figure or a group. */
export function Caption({
  style,
  ...rest
}: ComponentProps<typeof Words>): ReactElement {
  return (
    <Words
      size={12}
      weight="semibold"
      color="muted"
      style={[styles.caption, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  caption: {textTransform: 'uppercase', letterSpacing: 0.5},
});
