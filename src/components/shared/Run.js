import { StyleSheet, Text, View } from 'react-native';

// The parts of script layout that a phone and a browser do differently. A phone takes direction from Unicode's controls.

const ISOLATE = { ltr: '\u2066', rtl: '\u2067' };
const POP_ISOLATE = '\u2069';
const MARK = { ltr: '\u200e', rtl: '\u200f' };

/**
 * A paragraph that reads in `direction`, whatever its first letter is. One that holds a `Ruby` needs its `wholeText`, since
 * a screen reader finds only a placeholder where a view stands inside text.
 */
export function Line({ direction, wholeText, style, children, ...props }) {
  // Both phones align `auto` by the app's direction, and not by the paragraph's.
  const side = direction === 'rtl' ? 'right' : 'auto';
  return (
    <Text aria-label={wholeText} {...props} style={[{ writingDirection: direction, textAlign: side }, style]}>
      {direction === 'rtl' && MARK.rtl}
      {children}
    </Text>
  );
}

/** A stretch of a line that keeps its own direction and language. */
export function Run({ direction, language, isIsolated, children, ...props }) {
  return (
    <Text accessibilityLanguage={language ?? undefined} {...props}>
      {isIsolated && ISOLATE[direction]}
      {children}
      {isIsolated && POP_ISOLATE}
    </Text>
  );
}

/** Kanji with their reading above. A view inside text stands on the baseline, so it is lowered by its descent. */
export function Ruby({ text, reading, font, color }) {
  const size = font.fontSize;
  return (
    <View style={[styles.ruby, { transform: [{ translateY: size * 0.25 }] }]}>
      <Text style={[font, { color, fontSize: size / 2, lineHeight: size * 0.65 }]}>{reading}</Text>
      <Text style={[font, { color, lineHeight: size * 1.25 }]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ ruby: { alignItems: 'center' } });
