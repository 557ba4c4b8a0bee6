export const nextTask = () => new Promise((resolve) => setTimeout(resolve));

/** Calls with the same first argument share one run while it lasts. */
export function shareInFlight(work) {
  const running = new Map();
  return (key, ...rest) => {
    if (!running.has(key))
      running.set(
        key,
        work(key, ...rest).finally(() => running.delete(key)),
      );
    return running.get(key);
  };
}

/** Each call starts when the one before it has ended. */
export function oneAtATime(work) {
  let last = Promise.resolve();
  return (...args) => {
    const start = () => work(...args);
    last = last.then(start, start);
    return last;
  };
}

/** For work that reads the latest state: calls made during a run share one further run. */
export function coalesced(work) {
  let next = null;
  const run = oneAtATime(() => {
    next = null;
    return work();
  });
  return () => (next ??= run());
}
