import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { lookUpWord } from '../../services/dictionary.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { ErrorText } from '../shared/Field.js';
import { Inline } from '../shared/Inline.js';
import { Sheet } from '../shared/Sheet.js';
import { Empty, Failed, Loading } from '../shared/States.js';
import { Text } from '../shared/Text.js';
import { useLoaded } from '../shared/useAction.js';
import { Credit } from './Credit.js';
import { Meaning } from './Meaning.js';
import { usePronunciation } from './usePronunciation.js';

const FIRST_SENSES = 2;

/** The first senses, and since they often have no example, also the first that has one. */
function briefly(senses) {
  const illustrated = senses.find(({ example }) => example);
  return senses.filter((sense, index) => index < FIRST_SENSES || sense === illustrated);
}

function Entry({ word, entry: { phonetic, meanings, recordings, credit } }) {
  const t = useT();
  const [showsAll, setShowsAll] = useState(false);
  const { play, isPlaying, hasFailed, recording } = usePronunciation(word, recordings);
  const hasMore = !showsAll && meanings.some(({ senses }) => briefly(senses).length < senses.length);
  return (
    <>
      {(phonetic || play) && (
        <Inline spread>
          {phonetic && <Text size="large">{phonetic}</Text>}
          {play && (
            <Button mode="outlined" icon="speaker" isBusy={isPlaying} onPress={play}>
              {t('word.play')}
            </Button>
          )}
        </Inline>
      )}
      <ErrorText>{hasFailed && t('word.noSound')}</ErrorText>
      {meanings.map(({ partOfSpeech, senses }, index) => (
        <Meaning key={index} partOfSpeech={partOfSpeech} senses={showsAll ? senses : briefly(senses)} />
      ))}
      {hasMore && (
        <Button mode="text" icon="down" onPress={() => setShowsAll(true)}>
          {t('word.more')}
        </Button>
      )}
      <View>
        <Text size="small" tone="muted">
          {t('word.service')}
        </Text>
        <Credit label={t('word.textCredit')} credit={credit} />
        {recording && <Credit label={t('word.soundCredit')} credit={recording.credit} />}
      </View>
    </>
  );
}

export function WordSheet({ word, onClose }) {
  const t = useT();
  const { value: entry, error, reload } = useLoaded(useCallback(() => lookUpWord(word), [word]));
  return (
    <Sheet title={word} onClose={onClose}>
      {entry && <Entry word={word} entry={entry} />}
      {entry === null && <Empty icon="search" title={t('word.none')} />}
      {entry === undefined && (error ? <Failed error={error} onRetry={reload} /> : <Loading />)}
    </Sheet>
  );
}
