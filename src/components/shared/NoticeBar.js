import { StyleSheet, View } from 'react-native';

import { dismissNotice, useNotices } from '../../store/notices.js';
import { useT } from '../../utils/i18n.js';
import { GUTTER, RADIUS, useColors } from '../../utils/theme.js';
import { IconButton } from './Button.js';
import { LiveOnIos } from './LiveOnIos.js';
import { Text } from './Text.js';

/** The oldest notice. It takes its own room above the main button, where a snackbar would cover it. */
export function NoticeBar() {
  const t = useT();
  const colors = useColors();
  const notice = useNotices((state) => state.notices[0]);
  if (!notice) return null;
  return (
    <View role="alert" aria-live="polite" style={[styles.bar, { backgroundColor: colors.text }]}>
      <Text size="small" tone="page" style={styles.text}>
        {notice}
      </Text>
      <LiveOnIos text={notice} />
      <IconButton icon="close" tone="page" label={t('common.dismiss')} onPress={() => dismissNotice(notice)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS, paddingLeft: GUTTER, marginTop: 8 },
  text: { flex: 1, paddingVertical: 8 },
});
