import { useCallback } from 'react';

import { readLessons } from '../../store/catalogue.js';
import { useSay } from '../../store/voices.js';
import { useT } from '../../utils/i18n.js';
import { IconLine } from '../shared/Inline.js';
import { Notes } from '../shared/Notes.js';
import { Failed, Loading } from '../shared/States.js';
import { Text } from '../shared/Text.js';
import { useLoaded } from '../shared/useAction.js';

/** A lesson's `notes`, which are read from the cache when they are not given. */
export function LessonNotes({ lessonId, notes, languageCode }) {
  const t = useT();
  const canHear = Boolean(useSay(languageCode));
  const load = useCallback(async () => notes ?? (await readLessons([lessonId]))[0]?.notes ?? '', [lessonId, notes]);
  const { value = notes, error, reload } = useLoaded(load);
  if (error) return <Failed error={error} onRetry={reload} />;
  if (value === undefined) return <Loading onRetry={reload} />;
  if (!value) return <Text tone="muted">{t('lesson.noNotes')}</Text>;
  return (
    <>
      {canHear && <IconLine icon="speaker">{t('lesson.tapToHear')}</IconLine>}
      <Notes source={value} languageCode={languageCode} />
    </>
  );
}
