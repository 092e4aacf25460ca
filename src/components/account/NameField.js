import { useEffect, useRef, useState } from 'react';

import { profileProblems } from '../../../rules/account.js';
import { changeProfile } from '../../store/account.js';
import { notifyError } from '../../store/notices.js';
import { useWallet } from '../../store/wallet.js';
import { problemText, useT } from '../../utils/i18n.js';
import { Field } from '../shared/Field.js';

const PAUSE = 700;

/** The learner's name, saved when they stop typing or leave the field or the screen. */
export function NameField() {
  const t = useT();
  const saved = useWallet((state) => state.profile.displayName);
  const [typed, setTyped] = useState(null);
  const unsaved = useRef(null);
  const problemsOf = (displayName) => profileProblems({ displayName });

  const [save] = useState(() => () => {
    if (unsaved.current) changeProfile({ displayName: unsaved.current }).catch(notifyError);
    unsaved.current = null;
  });
  useEffect(() => save, [save]);

  // On a phone a tap on Sign out does not blur the field, so a pause in the typing saves too.
  useEffect(() => {
    const timer = setTimeout(save, PAUSE);
    return () => clearTimeout(timer);
  }, [save, typed]);

  const onChangeText = (text) => {
    setTyped(text);
    unsaved.current = problemsOf(text).length ? null : text.trim();
  };

  return (
    <Field
      label={t('onboarding.name')}
      value={typed ?? saved}
      onChangeText={onChangeText}
      onBlur={save}
      error={problemText(problemsOf(typed ?? saved), 'displayName')}
      autoComplete="name"
    />
  );
}
