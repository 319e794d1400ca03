import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated, Easing} from 'react-native';

const EASE_MS = 240;

/** A value that eases to its target, or jumps when reduced motion is on. */
export function useEased(target: number, from = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));

  useEffect(() => {
    let wanted = true;
    AccessibilityInfo.isReduceMotionEnabled().then(reduced => {
      if (wanted) {
        Animated.timing(value, {
          toValue: target,
          duration: reduced ? 0 : EASE_MS,
          easing: Easing.out(Easing.cubic),
          // The native driver can't animate a width or an SVG stroke.
          useNativeDriver: false,
        }).start();
      }
    });
    return () => {
      wanted = false;
      value.stopAnimation();
    };
  }, [value, target]);

  return value;
}
