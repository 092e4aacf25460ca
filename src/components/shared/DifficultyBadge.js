import { StyleSheet, View } from 'react-native';

import { useT } from '../../utils/i18n.js';
import { useColors } from '../../utils/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const SHAPES = { easy: 'circle', medium: 'square', hard: 'triangle', expert: 'star' };

export function DifficultyBadge({ difficulty, size = 'small' }) {
  const t = useT();
  const color = useColors().levels[difficulty];
  return (
    <View style={styles.badge}>
      <Icon name={SHAPES[difficulty]} size={size === 'small' ? 14 : 24} color={color} />
      <Text size={size} bold style={{ color }}>
        {t(`difficulty.${difficulty}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
