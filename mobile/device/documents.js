import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

// iOS ignores the document's @page margin.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

async function shareAs(uri, fileName, type) {
  const named = new File(Paths.cache, fileName);
  await new File(uri).move(named, { overwrite: true });
  await shareAsync(named.uri, type);
}

export async function sharePdf(html, name) {
  const { uri } = await printToFileAsync({ html, margins: MARGINS });
  await shareAs(uri, `${name}.pdf`, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

export async function shareViewAsImage(view, name) {
  // Without renderInContext, iOS leaves a view that is many screens tall blank.
  const path = await captureRef(view, { format: 'jpg', quality: 0.9, useRenderInContext: true });
  // iOS gives a bare path, Android a URI.
  const uri = path.replace(/^\//, 'file:///');
  await shareAs(uri, `${name}.jpg`, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
}
