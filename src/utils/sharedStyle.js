import { StyleSheet } from 'react-native';

const styles = new Map();

/**
 * A style that is worked out while drawing, as one from a style sheet. A browser then gets CSS classes, and is spared
 * compiling an inline style for each element. Each is kept for good, so build them only from the theme's values.
 */
export function sharedStyle(style) {
  const key = JSON.stringify(style);
  if (!styles.has(key)) styles.set(key, StyleSheet.create({ style }).style);
  return styles.get(key);
}
