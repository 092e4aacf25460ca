import { StyleSheet, View } from 'react-native';

import { PAGE_SIZE } from '../../services/editor/api.js';
import { useT } from '../../utils/i18n.js';
import { IconButton } from '../shared/Button.js';
import { Select } from '../shared/Select.js';

export const lastPageOf = (total) => Math.max(0, Math.ceil(total / PAGE_SIZE) - 1);

/** Steps through a long list, whose pages count from 0. A short list shows nothing. */
export function Pager({ page, total, onChange }) {
  const t = useT();
  const lastPage = lastPageOf(total);
  if (!lastPage) return null;
  const options = Array.from({ length: lastPage + 1 }, (_, index) => ({
    value: String(index),
    label: t('editor.range', { from: index * PAGE_SIZE + 1, to: Math.min(total, (index + 1) * PAGE_SIZE), total }),
  }));
  return (
    <View style={styles.pager}>
      <View style={styles.select}>
        <Select
          label={t('editor.showing')}
          options={options}
          value={String(page)}
          onChange={(value) => onChange(Number(value))}
        />
      </View>
      <IconButton
        icon="forward"
        style={styles.mirrored}
        label={t('editor.previousPage')}
        disabled={page === 0}
        onPress={() => onChange(page - 1)}
      />
      <IconButton
        icon="forward"
        label={t('editor.nextPage')}
        disabled={page >= lastPage}
        onPress={() => onChange(page + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  select: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
