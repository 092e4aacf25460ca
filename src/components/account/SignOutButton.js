import { useState } from 'react';

import { countUnsent } from '../../store/account.js';
import { notifyError } from '../../store/notices.js';
import { signOut } from '../../store/session.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { ConfirmSheet } from '../shared/Sheet.js';
import { useAction } from '../shared/useAction.js';

/** Tries to upload first, and warns before it discards anything. */
export function SignOutButton({ mode = 'outlined' }) {
  const t = useT();
  const [unsent, setUnsent] = useState(0);
  const leave = useAction(async () => {
    const count = await countUnsent();
    if (count) setUnsent(count);
    else await signOut();
  });
  return (
    <>
      <Button mode={mode} isBusy={leave.isBusy} onPress={leave.run}>
        {t('settings.signOut')}
      </Button>
      {unsent > 0 && (
        <ConfirmSheet
          title={t('settings.unsentTitle')}
          body={t('settings.unsent', { count: unsent })}
          confirmLabel={t('settings.signOutAnyway')}
          cancelLabel={t('settings.stay')}
          onConfirm={() => signOut().catch(notifyError)}
          onCancel={() => setUnsent(0)}
        />
      )}
    </>
  );
}
