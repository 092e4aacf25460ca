import { StyleSheet, View } from 'react-native';

import { optionOrder } from '../../../rules/arrangement.js';
import { seededRandom } from '../../../rules/random.js';
import { useT } from '../../utils/i18n.js';
import { AnswerCard } from './AnswerCard.js';
import { SpeakerButtons } from './SpeakerButtons.js';
import { useKeys } from './useKeys.js';

/** The cards of a single-choice or true-or-false question. */
export function ChoiceEntry({ question, languageCode, seed, given, verdict, onChange }) {
  const t = useT();
  const isSingle = question.type === 'single';
  const values = isSingle ? optionOrder(question, seededRandom(seed)) : [true, false];

  useKeys((key) => {
    const value = values[key - 1];
    if (verdict || value === undefined) return false;
    onChange(value);
    return true;
  });

  function markOf(value) {
    if (!verdict) return undefined;
    if (value === question.correct) return 'right';
    return value === given ? 'wrong' : 'idle';
  }

  return (
    <View role="radiogroup" aria-label={t(`quiz.types.${question.type}`)} style={styles.cards}>
      {values.map((value, place) => {
        const text = isSingle ? question.options[value] : t(`quiz.${value}`);
        return (
          <View key={place} style={styles.row}>
            <AnswerCard
              text={text}
              value={value}
              place={place}
              languageCode={isSingle ? languageCode : null}
              isChosen={value === given}
              mark={markOf(value)}
              onChoose={onChange}
            />
            {verdict && isSingle && <SpeakerButtons isCompact text={text} languageCode={languageCode} />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
