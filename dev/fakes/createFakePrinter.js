/** The HTML itself stands in for the PDF. printedDocuments holds the argument of each call. */
export function createFakePrinter() {
  const printedDocuments = [];

  return {
    printedDocuments,

    async printToFile(document) {
      printedDocuments.push(document);
      return {
        uri: `data:text/html;charset=utf-8,${encodeURIComponent(document.html)}`,
        fileName: `${document.documentName}.html`,
        mimeType: 'text/html',
      };
    },
  };
}
