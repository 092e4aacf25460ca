import { StyleSheet, View } from 'react-native';

import { useT } from '../../utils/i18n.js';
import { Icon } from '../shared/Icon.js';
import { Text } from '../shared/Text.js';

const LOOKS = {
  draft: { icon: 'edit', tone: 'muted' },
  published: { icon: 'check', tone: 'right' },
  retired: { icon: 'eyeOff', tone: 'wrong' },
};

export function StatusBadge({ status }) {
  const t = useT();
  const { icon, tone } = LOOKS[status];
  return (
    <View style={styles.badge}>
      <Icon name={icon} size={16} tone={tone} />
      <Text size="small" bold tone={tone}>
        {t(`editor.statuses.${status}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: 4 } });
