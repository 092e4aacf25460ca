import { problemText, useT } from '../../utils/i18n.js';
import { Chips } from '../shared/Chips.js';
import { Field } from '../shared/Field.js';

/** A text field of `useItemForm`. One that `isOptional` holds null when it is empty. */
export function FormField({ form, name, isOptional, hasHint, ...input }) {
  const t = useT();
  return (
    <Field
      label={t(`editor.fields.${name}`)}
      hint={hasHint && t(`editor.hints.${name}`)}
      error={problemText(form.problems, name)}
      value={String(form.draft[name] ?? '')}
      onChangeText={(text) => form.change({ [name]: isOptional ? text || null : text })}
      {...input}
    />
  );
}

/** One of `values`, each labelled by its string under `scope`. */
export function FormChoice({ form, name, values, scope, ...props }) {
  const t = useT();
  return (
    <Chips
      label={t(`editor.fields.${name}`)}
      options={values.map((value) => ({ value, label: t(`${scope}.${value}`) }))}
      value={form.draft[name]}
      onChange={(value) => form.change({ [name]: value })}
      {...props}
    />
  );
}
