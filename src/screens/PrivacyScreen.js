import { StyleSheet, View } from 'react-native';

import { Screen } from '../components/shared/Screen.js';
import { Text } from '../components/shared/Text.js';
import { addStrings, useT } from '../utils/i18n.js';
import { privacy as bn } from '../utils/locales/bn/privacy.js';
import { privacy as en } from '../utils/locales/en/privacy.js';

addStrings({ en, bn });

export function PrivacyScreen({ navigation }) {
  const t = useT();
  return (
    <Screen title={t('data.privacy')} onBack={navigation.goBack}>
      {Object.keys(en.privacy).map((topic) => (
        <View key={topic} style={styles.topic}>
          <Text heading={2} size="large" bold tone="primary">
            {t(`privacy.${topic}.title`)}
          </Text>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { gap: 4 } });
