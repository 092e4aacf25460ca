const channel = new BroadcastChannel('quiz-learning');

/** Says that what is stored under `topic` has changed. */
export const tellOtherTabs = (topic) => channel.postMessage(topic);

export function onOtherTab(topic, listener) {
  const onMessage = ({ data }) => data === topic && listener();
  channel.addEventListener('message', onMessage);
  return () => channel.removeEventListener('message', onMessage);
}

/** Browsers offer locks only over https and on localhost. Without one, the server still pays a repeated upload once. */
const lock = (name) => (work) => (navigator.locks ? navigator.locks.request(name, work) : work());

export const aloneAmongTabs = lock('quiz-learning');

/** Held for each write of the learner's data. It is not the upload's lock, so an answer never waits for the network. */
export const tabLock = lock('quiz-learning-storage');
