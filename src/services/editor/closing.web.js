/** Makes the browser ask before the page is closed or reloaded, until the function that this returns is called. */
export function askBeforeClosing() {
  const ask = (event) => event.preventDefault();
  addEventListener('beforeunload', ask);
  return () => removeEventListener('beforeunload', ask);
}
