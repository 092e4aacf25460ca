import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

const STAGGER = 140;

/** Slides its children in, `step` beats after the screen opens. With `isPop` they grow into place. */
export function Reveal({ step = 0, isPop = false, children }) {
  const shown = useSharedValue(0);
  const motion = useAnimatedStyle(() => ({
    opacity: shown.value,
    transform: [isPop ? { scale: 0.5 + shown.value / 2 } : { translateY: 12 * (1 - shown.value) }],
  }));

  useEffect(() => {
    shown.value = withDelay(step * STAGGER, withTiming(1, { duration: 320 }));
  }, [shown, step]);

  return <Animated.View style={motion}>{children}</Animated.View>;
}
