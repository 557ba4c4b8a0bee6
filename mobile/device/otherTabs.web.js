export function onOtherTabWrite(callback) {
  const listener = (event) => callback(event.key ?? '');
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
