import { StyleSheet } from 'react-native';

import { useT } from '../../utils/i18n.js';
import { Card } from '../shared/Card.js';
import { Text } from '../shared/Text.js';

export function ReminderCard() {
  const t = useT();
  return (
    <Card style={styles.card}>
      <Text bold>{t('reminder.title')}</Text>
      <Text size="small" tone="muted">
        {t('reminder.needsPhone')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingVertical: 12 } });
