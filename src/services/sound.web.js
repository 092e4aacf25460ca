/** expo-audio's web half leaves a refused `play()` unhandled, and reports neither it nor the end of the sound. */
export function playSound(url, onEnd) {
  const audio = new Audio(url);
  let isStopped = false;
  const end = (hasFailed) => () => isStopped || onEnd(hasFailed);
  audio.onended = end(false);
  audio.onerror = end(true);
  audio.play().catch(end(true));
  return () => {
    isStopped = true;
    audio.pause();
  };
}
