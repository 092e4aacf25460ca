const channel = new BroadcastChannel('quiz-learning');

/** Says that what is stored under `topic` has changed. */
export const tellOtherTabs = (topic) => channel.postMessage(topic);

export function onOtherTab(topic, listener) {
  const onMessage = ({ data }) => data === topic && listener();
  channel.addEventListener('message', onMessage);
  return () => channel.removeEventListener('message', onMessage);
}

/** Browsers offer locks only over https and on localhost. Without one, the server still pays a repeated upload once. */
export const aloneAmongTabs = (work) => (navigator.locks ? navigator.locks.request('quiz-learning', work) : work());
