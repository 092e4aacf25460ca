import { useRef, useState } from 'react';

import { emailProblems, passwordProblems } from '../../../rules/account.js';
import { enterAccount } from '../../store/session.js';
import { errorText, problemText, useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { ErrorText, Field } from '../shared/Field.js';
import { useAction } from '../shared/useAction.js';
import { PasswordField } from './PasswordField.js';

/** Signs up when `isNew`, and otherwise signs in. With `fixedEmail` only that account can be entered. */
export function CredentialsForm({ isNew, fixedEmail, onEntered }) {
  const t = useT();
  const passwordField = useRef(null);
  const [email, setEmail] = useState(fixedEmail ?? '');
  const [password, setPassword] = useState('');
  const [wasTried, setTried] = useState(false);
  const problems = [...emailProblems(email), ...passwordProblems(password)];
  const shownProblems = wasTried ? problems : [];

  const submit = useAction(
    async () => {
      setTried(true);
      if (problems.length) return;
      await enterAccount(isNew ? 'signup' : 'signin', { email, password });
      onEntered?.();
    },
    { showsError: true },
  );

  return (
    <>
      <Field
        label={t('welcome.email')}
        value={email}
        onChangeText={setEmail}
        error={problemText(shownProblems, 'email')}
        readOnly={Boolean(fixedEmail)}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="email"
        enterKeyHint="next"
        onSubmitEditing={() => passwordField.current.focus()}
      />
      <PasswordField
        ref={passwordField}
        isNew={isNew}
        value={password}
        onChangeText={setPassword}
        error={problemText(shownProblems, 'password')}
        onSubmitEditing={submit.run}
      />
      <ErrorText>{submit.error && errorText(submit.error)}</ErrorText>
      <Button isBusy={submit.isBusy} onPress={submit.run}>
        {submit.error?.code === 'offline' ? t('common.retry') : t(isNew ? 'welcome.signUp' : 'welcome.signIn')}
      </Button>
    </>
  );
}
