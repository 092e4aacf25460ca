import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { editorApi } from '../../store/editor.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { Card } from '../shared/Card.js';
import { ErrorText } from '../shared/Field.js';
import { ConfirmSheet } from '../shared/Sheet.js';
import { Text } from '../shared/Text.js';
import { useAction } from '../shared/useAction.js';
import { ButtonRow, RowButton } from './ButtonRow.js';
import { PublishSheet } from './PublishSheet.js';
import { StatusBadge } from './StatusBadge.js';
import { failureText, nameOf } from './wording.js';

/**
 * An item's status, with Publish, Unpublish, Retire and Delete. `parents` are the items above it, and `draftCount` its
 * own draft children. `heldBecause` disables the buttons and says why. The children are further `RowButton`s.
 */
export function StatusCard({ kind, item, parents = [], draftCount = 0, heldBecause, onChanged, onDeleted, children }) {
  const t = useT();
  const [asking, setAsking] = useState(null);
  const act = useAction(
    async (action) => {
      setAsking(null);
      if (action === 'delete') return editorApi.remove(kind, item.id).then(onDeleted);
      await onChanged(await editorApi.changeStatus(kind, item.id, action));
    },
    { showsError: true },
  );

  const isPublished = item.status === 'published';
  const hiddenParent = parents.find(({ status }) => status !== 'published');
  const draftParents = parents.filter(({ status }) => status === 'draft');
  const hasMoreToPublish = kind === 'lessons' && (draftCount > 0 || draftParents.length > 0);
  const disabled = act.isBusy || Boolean(heldBecause);
  const removal = item.wasPublished || act.error?.code === 'was_published' ? 'retire' : 'delete';
  const close = () => setAsking(null);

  return (
    <Card>
      <View style={styles.head}>
        <View style={styles.status}>
          <StatusBadge status={item.status} />
        </View>
        {item.status !== 'draft' && (
          <Button mode="text" disabled={disabled} onPress={() => act.run('unpublish')}>
            {t(isPublished ? 'editor.unpublish' : 'editor.restore')}
          </Button>
        )}
        {(item.status !== 'retired' || removal === 'delete') && (
          <Button mode="text" tone="wrong" disabled={disabled} onPress={() => setAsking(removal)}>
            {t(`editor.${removal}.action`)}
          </Button>
        )}
      </View>
      {isPublished && hiddenParent && (
        <Text size="small" tone="muted">
          {t('editor.hiddenBy', { name: hiddenParent.title })}
        </Text>
      )}
      {(children || item.status === 'draft') && (
        <ButtonRow>
          {(item.status === 'draft' || (isPublished && hasMoreToPublish)) && (
            <RowButton
              icon="eye"
              disabled={disabled}
              onPress={() => (hasMoreToPublish ? setAsking('publish') : act.run('publish'))}
            >
              {t(isPublished ? 'editor.publishDrafts' : 'editor.publish')}
            </RowButton>
          )}
          {children}
        </ButtonRow>
      )}
      {heldBecause && (
        <Text size="small" tone="muted">
          {heldBecause}
        </Text>
      )}
      <ErrorText>{act.error && failureText(act.error)}</ErrorText>
      {asking === 'publish' && (
        <PublishSheet
          lesson={item}
          draftCount={draftCount}
          draftParents={draftParents}
          onPublished={onChanged}
          onClose={close}
        />
      )}
      {asking === removal && (
        <ConfirmSheet
          title={t(`editor.${removal}.title`)}
          body={t(`editor.${removal}.body`, { name: nameOf(item) })}
          confirmLabel={t(`editor.${removal}.action`)}
          cancelLabel={t('common.cancel')}
          onConfirm={() => act.run(removal)}
          onCancel={close}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginVertical: -8, marginRight: -8 },
  status: { flexGrow: 1 },
});
