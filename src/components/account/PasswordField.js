import { useState } from 'react';

import { useT } from '../../utils/i18n.js';
import { IconButton } from '../shared/Button.js';
import { Field } from '../shared/Field.js';

export function PasswordField({ isNew, ...props }) {
  const t = useT();
  const [isShown, setShown] = useState(false);
  return (
    <Field
      label={t('welcome.password')}
      hint={isNew ? t('welcome.passwordHint') : undefined}
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isShown ? 'eyeOff' : 'eye'}
          tone="muted"
          label={t(isShown ? 'welcome.hidePassword' : 'welcome.showPassword')}
          onPress={() => setShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
