import { CredentialsForm } from '../components/account/CredentialsForm.js';
import { Screen } from '../components/shared/Screen.js';
import { Text } from '../components/shared/Text.js';
import { useWallet } from '../store/wallet.js';
import { useT } from '../utils/i18n.js';

export function SignInAgainScreen({ navigation }) {
  const t = useT();
  const email = useWallet((state) => state.profile.email);
  return (
    <Screen title={t('sync.signIn')} onBack={navigation.goBack}>
      <Text>{t('welcome.expired')}</Text>
      <CredentialsForm fixedEmail={email} onEntered={() => navigation.isFocused() && navigation.goBack()} />
    </Screen>
  );
}
