import { StyleSheet, View } from 'react-native';

import { useT } from '../../utils/i18n.js';
import { Button, IconButton } from '../shared/Button.js';
import { ErrorText } from '../shared/Field.js';
import { Text } from '../shared/Text.js';

export const replaced = (list, index, value) => list.map((each, place) => (place === index ? value : each));

export const without = (list, index) => list.filter((_, place) => place !== index);

/**
 * From `min` to `max` entries that can be added and removed, each drawn by `renderEntry(index, label)`. `name` is the
 * list's place among the strings.
 */
export function EntryList({ name, count, min, max, errors, renderEntry, onAdd, onRemove }) {
  const t = useT();
  const title = t(`editor.lists.${name}.title`);
  return (
    <View role="group" aria-label={title} style={styles.list}>
      <View>
        <Text heading={2} size="large" bold>
          {title}
        </Text>
        <Text size="small" tone="muted">
          {t(`editor.lists.${name}.hint`)}
        </Text>
      </View>
      {Array.from({ length: count }, (_, index) => {
        const label = t(`editor.lists.${name}.entry`, { number: index + 1 });
        return (
          <View key={index} style={styles.entry}>
            {renderEntry(index, label)}
            {count > min && (
              <IconButton
                icon="trash"
                tone="muted"
                label={t('editor.remove', { name: label })}
                onPress={() => onRemove(index)}
              />
            )}
          </View>
        );
      })}
      {[...new Set(errors.filter(Boolean))].map((error) => (
        <ErrorText key={error}>{error}</ErrorText>
      ))}
      {count < max && (
        <Button mode="text" icon="plus" style={styles.add} onPress={onAdd}>
          {t(`editor.lists.${name}.add`)}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 4 },
  add: { alignSelf: 'flex-start' },
});
