import { useState } from 'react';

import { CredentialsForm } from '../components/account/CredentialsForm.js';
import { Button } from '../components/shared/Button.js';
import { Card } from '../components/shared/Card.js';
import { ErrorText, Field } from '../components/shared/Field.js';
import { Screen } from '../components/shared/Screen.js';
import { Text } from '../components/shared/Text.js';
import { useAction } from '../components/shared/useAction.js';
import { deleteAccount, useSession } from '../store/session.js';
import { errorText, useT } from '../utils/i18n.js';

// Accepted in either language, since a keyboard may have no Bangla.
const LATIN_WORD = 'DELETE';

function Confirmation({ email, onKeep }) {
  const t = useT();
  const [typed, setTyped] = useState('');
  const remove = useAction(deleteAccount, { showsError: true });
  const isConfirmed = [t('deletion.word'), LATIN_WORD].includes(typed.trim().toUpperCase());
  return (
    <>
      <Text bold>{t('deletion.whose', { email })}</Text>
      <Field
        label={t('deletion.prompt')}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <ErrorText>{remove.error && errorText(remove.error)}</ErrorText>
      <Button tone="wrong" disabled={!isConfirmed} isBusy={remove.isBusy} onPress={remove.run}>
        {t('deletion.confirm')}
      </Button>
      <Button mode="outlined" disabled={remove.isBusy} onPress={onKeep}>
        {t('deletion.keep')}
      </Button>
    </>
  );
}

/** Also stands alone at /delete-account, where nobody may be signed in and no account is opened. */
export function DeleteAccountScreen({ navigation }) {
  const t = useT();
  const { account, token } = useSession();
  return (
    <Screen title={t('data.delete')} onBack={navigation.goBack}>
      <Card>
        <Text heading={2} size="large" bold tone="wrong">
          {t('deletion.final')}
        </Text>
        <Text>{t('deletion.what')}</Text>
      </Card>
      {token ? (
        <Confirmation email={account.email} onKeep={navigation.goBack} />
      ) : (
        <>
          <Text bold>{t('deletion.signIn')}</Text>
          <CredentialsForm key={account?.id} fixedEmail={account?.email} />
        </>
      )}
    </Screen>
  );
}
