// A phone gets new releases from its app store.

export const watchReleases = () => () => {};

export const reloadForReleaseWhen = () => () => {};
