import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

import { useTheme } from '../contexts/ThemeContext';
import { ANIMATION_MS } from '../theme';

/**
 * Returns a value that moves from `initialValue` to each new `target`, or jumps there under Reduce
 * Motion. It runs on the native driver, so it can drive only opacity and transforms.
 */
export function useAnimatedTarget(target: number, initialValue = target): Animated.Value {
  const { isMotionReduced } = useTheme();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));
  useEffect(() => {
    if (isMotionReduced) {
      value.setValue(target);
      return;
    }
    const animation = Animated.timing(value, {
      toValue: target,
      duration: ANIMATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.select({ native: true, default: false }),
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, isMotionReduced]);
  return value;
}
