import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useColors } from '../../utils/theme.js';

/** A bar that is `value` of `max` full. */
export function ProgressBar({ label, value, max, color, trackColor, style }) {
  const colors = useColors();
  const percent = max ? Math.min(100, (100 * value) / max) : 0;
  const shown = useSharedValue(percent);
  const width = useAnimatedStyle(() => ({ width: `${shown.value}%` }));

  useEffect(() => {
    shown.value = withTiming(percent, { duration: 300 });
  }, [shown, percent]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={Math.min(value, max)}
      style={[styles.track, { backgroundColor: trackColor ?? colors.primaryTint }, style]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: color ?? colors.primary }, width]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 10, borderRadius: 5, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: 5 },
});
