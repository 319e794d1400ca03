import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useServices} from '../contexts/ServicesContext';
import {useToast, useToastState, type Toast} from '../contexts/ToastContext';
import type {Instant} from '../pace/time';
import {whileInForeground} from '../services/whileInForeground';
import {metrics} from '../theme/tokens';
import {ToastBar} from './ToastBar';

/** From the Clock, since timers stand still in the background. */
function msLeft({shownAt, expiresAt}: Toast, now: Instant): number {
  return expiresAt - Math.max(now, shownAt);
}

export function ToastHost(): ReactElement {
  const {clock} = useServices();
  const {toast, floor} = useToastState();
  const {hide} = useToast();

  useEffect(() => {
    if (toast) {
      const {message, action} = toast;
      AccessibilityInfo.announceForAccessibility(
        action ? `${message}. ${action.label} is available.` : message,
      );
      return whileInForeground(() => {
        const timer = setTimeout(hide, Math.max(0, msLeft(toast, clock.now())));
        return () => clearTimeout(timer);
      });
    }
  }, [toast, clock, hide]);

  const act = (): void => {
    hide();
    if (toast && msLeft(toast, clock.now()) > 0) {
      toast.action?.onPress();
    }
  };

  return (
    <View role="status" style={[styles.host, {height: floor}]}>
      {toast && (
        <ToastBar
          key={toast.shownAt}
          message={toast.message}
          actionLabel={toast.action?.label}
          onAction={act}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    justifyContent: 'flex-end',
    width: '100%',
    maxWidth: metrics.maxScreenWidth,
    paddingHorizontal: metrics.gutter,
    pointerEvents: 'box-none',
  },
});
