import type {ReactElement} from 'react';
import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  fonts,
  lineHeights,
  metrics,
  type ColorName,
  type FontSize,
  type FontWeight,
} from '../theme/tokens';
import {useColors} from '../theme/useColors';

interface Props extends TextProps {
  size?: FontSize;
  weight?: FontWeight;
  color?: ColorName;
  centered?: boolean;
  /** In a row, breaks into lines where it would otherwise run out of it. */
  wraps?: boolean;
}

/** All of the app's text, in its typeface, sizes and colours. */
export function Words({
  size = 16,
  weight = 'regular',
  color = 'text',
  centered = false,
  wraps = false,
  style,
  ...rest
}: Props): ReactElement {
  const look = {
    color: useColors()[color],
    fontFamily: fonts[weight],
    fontSize: size,
    lineHeight: lineHeights[size],
  };
  return (
    <Text
      maxFontSizeMultiplier={
        size === 52 ? metrics.tightFontScale : metrics.maxFontScale
      }
      style={[
        styles.words,
        look,
        centered && styles.centered,
        wraps && styles.wraps,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  words: {fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
  wraps: {flexShrink: 1},
});
