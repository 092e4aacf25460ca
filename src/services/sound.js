/** Starts playing `url`, and gives the function that stops it. `onEnd(hasFailed)` hears when it is over. */
export function playSound(url, onEnd) {
  // Required here so that a launch does not pay for it.
  const { createAudioPlayer, setAudioModeAsync } = require('expo-audio');
  // The learner asked to hear this, so an iPhone's silent switch must not mute it. Refused, it plays as the switch says.
  setAudioModeAsync({ playsInSilentMode: true }).catch(() => {});
  const player = createAudioPlayer({ uri: url });
  // A failure arrives in the status, and never from play().
  const listener = player.addListener('playbackStatusUpdate', ({ error, didJustFinish }) => {
    if (error || didJustFinish) onEnd(Boolean(error));
  });
  player.play();
  return () => {
    listener.remove();
    player.pause();
    player.remove();
    player.release();
  };
}
