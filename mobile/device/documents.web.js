const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which also saves a PDF. */
export async function sharePdf(html, name) {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title: name, srcdoc: html });
  Object.assign(frame.style, { position: 'fixed', width: 0, height: 0, visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

export async function shareViewAsImage(view, name) {
  // Loaded on demand: its page renderer is a tenth of the app's size.
  const { captureRef } = await import('react-native-view-shot');
  const href = await captureRef(view, { format: 'jpg', quality: 0.9, result: 'data-uri' });
  Object.assign(document.createElement('a'), { href, download: `${name}.jpg` }).click();
}
