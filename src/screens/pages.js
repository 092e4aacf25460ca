import { onDemand } from '../components/shared/onDemand.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';

export const PrivacyPage = onDemand(() => import('./PrivacyScreen.js'), 'PrivacyScreen');

/** Screens with an address in a browser, for store listings. Outside the navigator, `navigation` has only `goBack`. */
export const PAGES = { '/privacy': PrivacyPage, '/delete-account': DeleteAccountScreen };
