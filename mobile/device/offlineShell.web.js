import { APP_BASE } from '../../domain/appLinks.js';

/** Lets the page open with no signal. Browsers offer service workers only over HTTPS and on loopback. */
export function installOfflineShell() {
  const workers = navigator.serviceWorker;
  if (__DEV__ || !workers) return;
  workers.register(`${APP_BASE}/sw.js`).catch(console.warn);
  if (!workers.controller) return;

  // A new release takes over at once while the page is untouched, and otherwise when it is next opened.
  workers.oncontrollerchange = () => location.reload();
  for (const touch of ['pointerdown', 'keydown']) {
    addEventListener(touch, () => (workers.oncontrollerchange = null), { once: true, capture: true });
  }
}
