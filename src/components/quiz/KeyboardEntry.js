import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { kanaWhileTyping } from '../../../rules/kana.js';
import { directionOf } from '../../../rules/scripts.js';
import { MAX_TYPED_LENGTH } from '../../../rules/typed.js';
import { useT } from '../../utils/i18n.js';
import { Field } from '../shared/Field.js';
import { Tile } from './Tile.js';

/** The field of a typed answer, with the language's special `letters` under it. With `kana`, romaji is converted. */
export function KeyboardEntry({ question, letters, kana, languageCode, given, onChange, onSubmit }) {
  const t = useT();
  const field = useRef(null);
  const caret = useRef(null);
  const [selection, setSelection] = useState(undefined);
  const [isCapital, setCapital] = useState(false);
  const text = given ?? '';
  const direction = directionOf(text) ?? directionOf(question.correct[0]);

  function onType({ nativeEvent }) {
    setSelection(undefined);
    // Rewriting the text in the middle of a Japanese keyboard's own composition would break it off.
    const converts = kana && !(nativeEvent.isComposing && /[^\x20-\x7e]/.test(nativeEvent.data ?? ''));
    onChange(converts ? kanaWhileTyping(nativeEvent.text, kana) : nativeEvent.text);
  }

  function insert(letter) {
    // A browser's field knows its own caret; a phone's reports it.
    const { selectionStart: start = caret.current?.start, selectionEnd: end = caret.current?.end } = field.current;
    const before = text.slice(0, start) + letter;
    onChange((before + text.slice(end ?? text.length)).slice(0, MAX_TYPED_LENGTH));
    caret.current = { start: before.length, end: before.length };
    setSelection(caret.current);
    field.current.focus();
  }

  function onSelectionChange({ nativeEvent }) {
    caret.current = nativeEvent.selection;
    setSelection(undefined);
  }

  return (
    <View style={styles.entry}>
      <Field
        ref={field}
        label={t('quiz.yourAnswer')}
        hint={kana && t('entry.romajiHint')}
        size="large"
        value={text}
        selection={selection}
        onChange={onType}
        onSelectionChange={onSelectionChange}
        onSubmitEditing={onSubmit}
        maxLength={MAX_TYPED_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        spellCheck={false}
        enterKeyHint="done"
        {...(Platform.OS === 'web' && {
          lang: languageCode ?? undefined,
          dir: direction ?? 'auto',
          blurOnSubmit: false,
        })}
        submitBehavior="submit"
        style={direction === 'rtl' && styles.rtl}
      />
      {letters.length > 0 && (
        <View style={styles.letters}>
          {letters
            .map((letter) => (isCapital && letter !== 'ß' ? letter.toUpperCase() : letter))
            .map((letter) => (
              <Tile
                key={letter}
                text={letter}
                aria-label={t('entry.insert', { letter })}
                onPress={() => insert(letter)}
              />
            ))}
          {question.exact && (
            <Tile
              text={isCapital ? 'a' : 'A'}
              aria-label={`A: ${t('entry.capitals')}`}
              onPress={() => setCapital(!isCapital)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { gap: 8 },
  letters: { flexDirection: 'row', flexWrap: 'wrap', gap: 3 },
  rtl: { textAlign: 'right', writingDirection: 'rtl' },
});
