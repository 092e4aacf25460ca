import { Pressable, StyleSheet } from 'react-native';

import { TOUCH } from '../../utils/theme.js';

/** Anything that can be tapped: at least a thumb high, and dimmed while pressed. */
export const Touchable = ({ style, ...props }) => (
  <Pressable role="button" {...props} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH },
  pressed: { opacity: 0.7 },
});
