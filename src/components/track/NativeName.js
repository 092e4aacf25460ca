import { ContentText } from '../shared/ContentText.js';

/** A language track's name in that language, unless it is the same as its title. */
export function NativeName({ track: { title, nativeName, languageCode } }) {
  if (!nativeName || nativeName.toLowerCase() === title.toLowerCase()) return null;
  return <ContentText languageCode={languageCode} tone="muted">{`[[${nativeName}]]`}</ContentText>;
}
