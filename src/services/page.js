// What a browser page has and a phone does not. React Navigation itself handles Android's back button.

export const setPageLanguage = () => {};

export const onBrowserBack = () => () => {};

export const holdBrowserBack = () => {};

export const onKeyPress = () => () => {};
