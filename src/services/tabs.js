// A phone runs one copy of the app, so there is nobody to tell or to wait for.

export const tellOtherTabs = () => {};

export const onOtherTab = () => () => {};

export const aloneAmongTabs = (work) => work();

export const tabLock = null;
