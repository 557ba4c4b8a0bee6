export const browserAlertPermission = () => window.Notification?.permission ?? 'unavailable';

export const askBrowserAlertPermission = () => Notification.requestPermission();

function chime() {
  const audio = new AudioContext();
  const tone = new OscillatorNode(audio, { frequency: 880 });
  tone.frequency.setValueAtTime(1175, 0.15);
  tone.connect(new GainNode(audio, { gain: 0.2 })).connect(audio.destination);
  tone.onended = () => audio.close();
  tone.start();
  tone.stop(0.4);
}

export function announceInHiddenTab({ title, body }) {
  if (!document.hidden || browserAlertPermission() !== 'granted') return;
  chime();
  // One tag, so that a storm replaces its notification instead of stacking forty.
  const options = { body, tag: 'roof-leak', renotify: true };
  try {
    new Notification(title, options).onclick = () => window.focus();
  } catch {
    // Chrome on Android shows notifications only through the service worker.
    navigator.serviceWorker.ready.then((worker) => worker.showNotification(title, options));
  }
}
