/** Wakes whoever waits on a topic, which is mostly the id of a user, building, company or organization. */
export function createSignals() {
  const listenersByTopic = new Map();

  function wake(topics) {
    const woken = new Set(topics.flatMap((topic) => [...(listenersByTopic.get(topic) ?? [])]));
    woken.forEach((listener) => listener());
  }

  return {
    wake,
    wakeAll: () => wake([...listenersByTopic.keys()]),
    countListeners: (topic) => listenersByTopic.get(topic)?.size ?? 0,

    /** Returns the function that stops listening. */
    listen(topics, listener) {
      for (const topic of topics) {
        listenersByTopic.set(topic, (listenersByTopic.get(topic) ?? new Set()).add(listener));
      }
      return () => {
        for (const topic of topics) {
          const listeners = listenersByTopic.get(topic);
          if (listeners?.delete(listener) && listeners.size === 0) listenersByTopic.delete(topic);
        }
      };
    },
  };
}
