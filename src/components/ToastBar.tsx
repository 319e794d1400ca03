import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import {metrics, softShadow} from '../theme/tokens';
import {useColors} from '../theme/useColors';
import {Tappable} from './Tappable';
import {useEased} from './useEased';
import {Words} from './Words';

interface Props {
  message: string;
  actionLabel?: string;
  onAction: () => void;
}

export function ToastBar({
  message,
  actionLabel,
  onAction,
}: Props): ReactElement {
  const look = {backgroundColor: useColors().toast, opacity: useEased(1, 0)};
  return (
    <Animated.View style={[styles.bar, look]}>
      <Words color="onToast" style={styles.message}>
        {message}
      </Words>
      {actionLabel !== undefined && (
        <Tappable label={actionLabel} onPress={onAction} style={styles.action}>
          <Words weight="bold" color="toastAction">
            {actionLabel}
          </Words>
        </Tappable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginBottom: 6,
    borderRadius: metrics.radius,
    boxShadow: softShadow,
  },
  message: {flex: 1, paddingHorizontal: 16, paddingVertical: 13},
  action: {justifyContent: 'center', paddingHorizontal: 16},
});
