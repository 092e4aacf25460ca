import { StyleSheet, View } from 'react-native';

import { digits, useT } from '../../utils/i18n.js';
import { RADIUS, useColors } from '../../utils/theme.js';
import { Icon } from './Icon.js';
import { Inline } from './Inline.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

export const StatRow = ({ children }) => <View style={styles.row}>{children}</View>;

/** A figure with its name and icon, which a screen reader says as one. */
export function Stat({ icon, iconTone = icon, name, count, caption, onPress }) {
  const t = useT();
  const colors = useColors();
  const Frame = onPress ? Touchable : View;
  const label = [t('wallet.stat', { name, count }), caption].filter(Boolean).join(', ');
  return (
    <Frame
      accessible
      aria-label={label}
      {...(onPress ? { onPress } : { role: 'img' })}
      style={[styles.stat, { backgroundColor: colors.card, borderColor: colors.line }]}
    >
      <Text size="small" tone="muted" centered>
        {name}
      </Text>
      <Inline centered style={styles.figure}>
        <Icon name={icon} tone={iconTone} />
        <Text size="large" bold>
          {digits(count)}
        </Text>
      </Inline>
      {caption && (
        <Text size="small" tone="muted" centered>
          {caption}
        </Text>
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  stat: { flexGrow: 1, minWidth: '30%', padding: 8, borderWidth: 1, borderRadius: RADIUS },
  figure: { columnGap: 6 },
});
