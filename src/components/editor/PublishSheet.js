import { useState } from 'react';

import { editorApi } from '../../store/editor.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { Card } from '../shared/Card.js';
import { ErrorText } from '../shared/Field.js';
import { CheckRow } from '../shared/Row.js';
import { Sheet } from '../shared/Sheet.js';
import { useAction } from '../shared/useAction.js';
import { failureText } from './wording.js';

/** Publishes a lesson, and offers its draft questions and the `draftParents` above it in the same step. */
export function PublishSheet({ lesson, draftCount, draftParents, onPublished, onClose }) {
  const t = useT();
  const [withQuestions, setWithQuestions] = useState(draftCount > 0);
  const [withParents, setWithParents] = useState(draftParents.length > 0);
  const publish = useAction(
    async () => {
      await editorApi.changeStatus('lessons', lesson.id, 'publish', { withQuestions, withParents });
      await onPublished();
      onClose();
    },
    { showsError: true },
  );
  const footer = (
    <>
      <ErrorText>{publish.error && failureText(publish.error)}</ErrorText>
      <Button isBusy={publish.isBusy} onPress={publish.run}>
        {t('editor.publish')}
      </Button>
    </>
  );
  return (
    <Sheet title={t('editor.publishTitle', { name: lesson.title })} onClose={onClose} footer={footer}>
      <Card isFlush>
        {draftCount > 0 && (
          <CheckRow
            title={t('editor.withQuestions', { count: draftCount })}
            detail={t('editor.withQuestionsHint')}
            value={withQuestions}
            onChange={setWithQuestions}
          />
        )}
        {draftParents.length > 0 && (
          <CheckRow
            title={t('editor.withParents', { names: draftParents.map(({ title }) => title).join(', ') })}
            detail={t('editor.withParentsHint')}
            value={withParents}
            onChange={setWithParents}
          />
        )}
      </Card>
    </Sheet>
  );
}
