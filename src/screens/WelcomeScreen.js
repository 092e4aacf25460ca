import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CredentialsForm } from '../components/account/CredentialsForm.js';
import { LanguageChooser } from '../components/account/LanguageChooser.js';
import { Button } from '../components/shared/Button.js';
import { Icon } from '../components/shared/Icon.js';
import { Screen } from '../components/shared/Screen.js';
import { Text } from '../components/shared/Text.js';
import { useT } from '../utils/i18n.js';
import { GUTTER, useColors } from '../utils/theme.js';

const EMBLEMS = ['heart', 'flame', 'diamond'];

export function WelcomeScreen() {
  const t = useT();
  const colors = useColors();
  const [isNew, setNew] = useState(true);
  return (
    <Screen title={t('app.name')}>
      <View style={styles.hero}>
        <View style={styles.emblems}>
          {EMBLEMS.map((name, index) => (
            <View key={name} style={[styles.emblem, { backgroundColor: colors.pastels[[5, 2, 0][index]] }]}>
              <Icon name={name} tone={name} size={32} />
            </View>
          ))}
        </View>
        <Text size="large" bold centered tone="primary">
          {t('app.tagline')}
        </Text>
      </View>
      <LanguageChooser hideLabel />
      <CredentialsForm isNew={isNew} />
      <Button mode="outlined" onPress={() => setNew(!isNew)}>
        {t(isNew ? 'welcome.toSignIn' : 'welcome.toSignUp')}
      </Button>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { gap: GUTTER, paddingVertical: GUTTER },
  emblems: { flexDirection: 'row', justifyContent: 'center', gap: 12 },
  emblem: { padding: GUTTER, borderRadius: GUTTER },
});
