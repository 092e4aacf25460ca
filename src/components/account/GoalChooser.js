import { StyleSheet, View } from 'react-native';

import { DAILY_GOALS } from '../../../rules/account.js';
import { useT } from '../../utils/i18n.js';
import { Chips } from '../shared/Chips.js';
import { Text } from '../shared/Text.js';

export function GoalChooser({ value, onChange }) {
  const t = useT();
  const options = DAILY_GOALS.map((count) => ({ value: count, label: t('common.xp', { count }) }));
  return (
    <View style={styles.chooser}>
      <Chips label={t('onboarding.goal')} options={options} value={value} onChange={onChange} />
      <Text size="small" tone="muted">
        {t('onboarding.goalHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ chooser: { gap: 6 } });
