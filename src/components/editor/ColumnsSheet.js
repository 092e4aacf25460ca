import { useState } from 'react';

import { MAX_OPTIONS } from '../../../rules/content.js';
import { useT } from '../../utils/i18n.js';
import { Button } from '../shared/Button.js';
import { Select } from '../shared/Select.js';
import { Sheet } from '../shared/Sheet.js';
import { replaced } from './EntryList.js';

/** Lets the editor say which column holds what, starting from the importer's own reading in `layout`. */
export function ColumnsSheet({ layout, onChoose, onClose }) {
  const t = useT();
  const [columns, setColumns] = useState(() => ({
    ...layout.columns,
    options: Array.from({ length: MAX_OPTIONS }, (_, index) => layout.columns.options[index] ?? ''),
  }));
  const choices = [
    { value: '', label: t('importer.none') },
    ...layout.headings.map(({ column, text }) => ({ value: column, label: `${column}: ${text}` })),
  ];
  const select = (role, label) => (
    <Select
      label={t(`importer.roles.${label}`)}
      options={choices}
      value={columns[role] ?? ''}
      onChange={(column) => setColumns({ ...columns, [role]: column })}
    />
  );
  const optionColumns = columns.options.filter(Boolean).join(',');
  const choose = () =>
    onChoose({
      questionColumn: columns.prompt,
      optionColumns,
      answerColumn: columns.answer,
      explanationColumn: columns.explanation ?? '',
    });
  const footer = (
    <Button disabled={!(columns.prompt && columns.answer && optionColumns)} onPress={choose}>
      {t('importer.useColumns')}
    </Button>
  );
  return (
    <Sheet title={t('importer.chooseColumns')} onClose={onClose} footer={footer}>
      {select('prompt', 'question')}
      {select('answer', 'answer')}
      {select('explanation', 'explanation')}
      {columns.options.map((column, index) => (
        <Select
          key={index}
          label={t('importer.roles.option', { number: index + 1 })}
          options={choices}
          value={column}
          onChange={(chosen) => setColumns({ ...columns, options: replaced(columns.options, index, chosen) })}
        />
      ))}
    </Sheet>
  );
}
