import { create } from 'zustand';

import { errorText } from '../utils/i18n.js';

const BRIEF = 4000;

export const useNotices = create(() => ({ notices: [] }));

export const dismissNotice = (text) =>
  useNotices.setState(({ notices }) => ({ notices: notices.filter((notice) => notice !== text) }));

export const clearNotices = () => useNotices.setState({ notices: [] });

/** Tells the user something, above the main button, until they dismiss it. */
export const notify = (text) => useNotices.setState(({ notices }) => ({ notices: [...new Set([...notices, text])] }));

/** The same for something that can safely be missed. */
export function notifyBriefly(text) {
  notify(text);
  setTimeout(() => dismissNotice(text), BRIEF);
}

export const notifyError = (error) => notify(errorText(error));
