import { StyleSheet, View } from 'react-native';

import { GUTTER, RADIUS, useColors } from '../../utils/theme.js';

/** A bordered panel. With `isFlush` it has no padding, for rows that bring their own. */
export function Card({ isFlush, style, ...props }) {
  const colors = useColors();
  const paint = { backgroundColor: colors.card, borderColor: colors.line };
  return <View {...props} style={[styles.card, paint, !isFlush && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS, overflow: 'hidden' },
  padded: { padding: GUTTER, gap: 12 },
});
