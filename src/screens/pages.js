import { onDemand } from '../components/shared/onDemand.js';

// Screens that also work outside the navigator, given a `navigation` with only `goBack`. They may import only
// what Welcome does: the web build puts other shared code in the learner's chunk, which these pages never load.

export const PrivacyPage = onDemand(() => import('./PrivacyScreen.js'), 'PrivacyScreen');

export const DeleteAccountPage = onDemand(() => import('./DeleteAccountScreen.js'), 'DeleteAccountScreen');

/** Their addresses in a browser, which store listings link to. */
export const PAGES = { '/privacy': PrivacyPage, '/delete-account': DeleteAccountPage };
