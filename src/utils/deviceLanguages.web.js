import { primaryLanguage } from '../../rules/scripts.js';

// expo-localization would also format numbers in each language, which is a tenth of the first screen's work.
export const deviceLanguages = () => navigator.languages.map(primaryLanguage);
