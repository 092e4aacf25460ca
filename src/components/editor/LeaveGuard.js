import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { askBeforeClosing } from '../../services/editor/closing.js';
import { useT } from '../../utils/i18n.js';
import { ConfirmSheet } from '../shared/Sheet.js';

/** While `isChanged`, asks before the screen is left by any way: the header, a swipe, Back, or closing the page. */
export function LeaveGuard({ isChanged }) {
  const t = useT();
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(isChanged, ({ data }) => setHeldAction(data.action));
  useEffect(() => (isChanged ? askBeforeClosing() : undefined), [isChanged]);

  const leave = () => {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  };
  return (
    heldAction && (
      <ConfirmSheet
        title={t('editor.leave.title')}
        body={t('editor.leave.body')}
        confirmLabel={t('editor.leave.discard')}
        cancelLabel={t('editor.leave.stay')}
        onConfirm={leave}
        onCancel={() => setHeldAction(null)}
      />
    )
  );
}
