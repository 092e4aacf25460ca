import { setPreferences } from '../../store/preferences.js';
import { LANGUAGES, useLanguage, useT } from '../../utils/i18n.js';
import { Chips } from '../shared/Chips.js';

const OPTIONS = Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }));

export function LanguageChooser({ hideLabel }) {
  const t = useT();
  return (
    <Chips
      label={t('welcome.language')}
      hideLabel={hideLabel}
      options={OPTIONS}
      value={useLanguage()}
      onChange={(language) => setPreferences({ language })}
    />
  );
}
