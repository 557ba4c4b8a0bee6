import { useSyncExternalStore } from 'react';

const TICK_MS = 15_000;

function everyTick(listener) {
  const timer = setInterval(listener, TICK_MS);
  return () => clearInterval(timer);
}

/** The time, to the quarter minute, so that ages and overdue marks move on by themselves. */
export const useNow = () => useSyncExternalStore(everyTick, () => Math.floor(Date.now() / TICK_MS) * TICK_MS);
