import { getLocales } from 'expo-localization';

/** The codes of the user's languages, the most preferred first. */
export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
