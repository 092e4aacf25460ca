import { useT } from '../../utils/i18n.js';
import { Field } from '../shared/Field.js';

export function EmailField(props) {
  const t = useT();
  return (
    <Field
      label={t('welcome.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}
