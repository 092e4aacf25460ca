import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Things side by side, which wrap when the text is large. */
export const Inline = ({ spread, centered, style, ...props }) => (
  <View {...props} style={[styles.inline, spread && styles.spread, centered && styles.centered, style]} />
);

/** A short line of text after an icon. */
export const IconLine = ({ icon, tone = 'muted', iconTone = tone, size = 'small', ...text }) => (
  <View style={styles.line}>
    <Icon name={icon} size={size === 'small' ? 18 : 24} tone={iconTone} />
    <Text size={size} tone={tone} style={styles.shrink} {...text} />
  </View>
);

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  spread: { justifyContent: 'space-between' },
  centered: { justifyContent: 'center' },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8, flexShrink: 1 },
  shrink: { flexShrink: 1 },
});
