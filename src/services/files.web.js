export async function saveJson(name, text) {
  const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

/** A browser's downloads are the user's own, and the page keeps no copy. */
export const emptyOutbox = () => {};
