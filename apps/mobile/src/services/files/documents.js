import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

const A4_POINTS = { portrait: { width: 595, height: 842 }, landscape: { width: 842, height: 595 } };

/** Turns a page of HTML into `<name>.pdf` and opens the share sheet with it. */
export async function sharePdf({ html, name, orientation = 'portrait' }) {
  const printed = await Print.printToFileAsync({ html, ...A4_POINTS[orientation] });
  const pdf = new File(Paths.cache, `${name}.pdf`);
  await new File(printed.uri).move(pdf, { overwrite: true });
  await Sharing.shareAsync(pdf.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: name });
}
