export async function shareText(text) {
  if (!navigator.share) {
    await navigator.clipboard.writeText(text);
    return true;
  }
  await navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });
  return false;
}
