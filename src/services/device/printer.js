import { printToFileAsync } from 'expo-print';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const printer = {
  /**
   * Prints html to a temporary A4 PDF, and resolves to the argument of files.shareLocalFile.
   * Only iOS reads marginPoints; Android takes the margin from the @page rule in html.
   */
  async printToFile({ html, documentName, marginPoints }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: { top: marginPoints, right: marginPoints, bottom: marginPoints, left: marginPoints },
      // Android's WebView would otherwise apply the phone's font scale, which adds pages.
      textZoom: 100,
    });
    return { uri, fileName: `${documentName}.pdf`, mimeType: 'application/pdf' };
  },
};
