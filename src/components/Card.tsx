import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {metrics, softShadow} from '../theme/tokens';
import {useColors} from '../theme/useColors';

interface Props extends ViewProps {
  ground?: 'card' | 'tint' | 'hero' | 'cautionChip';
}

export function Card({ground = 'card', style, ...rest}: Props): ReactElement {
  const backgroundColor = useColors()[ground];
  return <View style={[styles.card, {backgroundColor}, style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: metrics.cardPadding,
    paddingVertical: 12,
    borderRadius: metrics.radius,
    boxShadow: softShadow,
  },
});
