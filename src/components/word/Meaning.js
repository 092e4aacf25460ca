import { StyleSheet, View } from 'react-native';

import { digits } from '../../utils/i18n.js';
import { useColors } from '../../utils/theme.js';
import { Card } from '../shared/Card.js';
import { Text } from '../shared/Text.js';

/** One part of speech with its definitions, which are English whatever the interface's language. */
export function Meaning({ partOfSpeech, senses }) {
  const colors = useColors();
  return (
    <Card lang="en" style={styles.card}>
      {partOfSpeech && (
        <Text heading={3} bold tone="primary">
          {partOfSpeech}
        </Text>
      )}
      {senses.map(({ definition, example }, index) => (
        <View key={index} style={styles.sense}>
          {senses.length > 1 && <Text tone="muted">{`${digits(index + 1)}.`}</Text>}
          <View style={styles.texts}>
            <Text>{definition}</Text>
            {example && (
              <View style={[styles.example, { borderColor: colors.line }]}>
                <Text tone="muted">{example}</Text>
              </View>
            )}
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingVertical: 12 },
  sense: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
  texts: { flex: 1, gap: 4 },
  example: { borderLeftWidth: 3, paddingLeft: 8 },
});
