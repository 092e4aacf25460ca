import { useState } from 'react';

import { withLatinDigits } from '../../../rules/typed.js';
import { digits, useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { Field } from '../shared/Field.js';
import { Sheet } from '../shared/Sheet.js';
import { Text } from '../shared/Text.js';
import { nameOf } from './wording.js';

/** Asks where an item should go, for a move too long for the arrows. */
export function MoveSheet({ item, total, onMove, onClose }) {
  const t = useT();
  const [text, setText] = useState(digits(item.order + 1));
  const place = Number(withLatinDigits(text));
  const isValid = Number.isInteger(place) && place >= 1 && place <= total;
  const footer = (
    <Button disabled={!isValid} onPress={() => onMove(place - 1)}>
      {t('editor.move')}
    </Button>
  );
  return (
    <Sheet title={t('editor.move')} onClose={onClose} footer={footer}>
      <Text>{nameOf(item)}</Text>
      <Field
        label={t('editor.place')}
        inputMode="numeric"
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        error={isValid ? undefined : t('problems.whole_number', { min: 1, max: total })}
      />
    </Sheet>
  );
}
