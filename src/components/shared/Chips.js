import { StyleSheet, View } from 'react-native';

import { useColors } from '../../utils/theme.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** `list` with `value` added, or without it if it was there. */
export const toggled = (list, value) =>
  list.includes(value) ? list.filter((each) => each !== value) : [...list, value];

/** A row of choices, each `{ value, label }`. When `value` is a list, several can be on at once. */
export function Chips({ label, hideLabel, options, value, onChange }) {
  const colors = useColors();
  const isMany = Array.isArray(value);
  return (
    <View role={isMany ? 'group' : 'radiogroup'} aria-label={label} style={styles.group}>
      {!hideLabel && (
        <Text aria-hidden size="small" bold>
          {label}
        </Text>
      )}
      <View style={styles.row}>
        {options.map((option) => {
          const isOn = isMany ? value.includes(option.value) : value === option.value;
          const paint = isOn ? colors.primary : colors.card;
          return (
            <Touchable
              key={String(option.value)}
              role={isMany ? 'checkbox' : 'radio'}
              aria-checked={isOn}
              onPress={() => onChange(isMany ? toggled(value, option.value) : option.value)}
              style={[styles.chip, { backgroundColor: paint, borderColor: isOn ? paint : colors.outline }]}
            >
              <Text size="small" bold centered tone={isOn ? 'onPrimary' : 'primary'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderWidth: 1,
    borderRadius: 24,
  },
});
