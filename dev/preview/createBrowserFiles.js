import { getDocumentAsync } from 'expo-document-picker';

function downloadUrl(url, fileName) {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** The files adapter in a browser, where a download stands in for the share sheet. */
export function createBrowserFiles() {
  const objectUrls = [];

  return {
    async pickFile(mimeType) {
      const { canceled, assets } = await getDocumentAsync({ type: mimeType, base64: false });
      if (canceled) {
        return null;
      }
      const [{ file }] = assets;
      return { fileName: file.name, byteCount: file.size, formDataPart: file };
    },

    async shareFile({ fileName, mimeType, content }) {
      const url = URL.createObjectURL(new Blob([content], { type: mimeType }));
      objectUrls.push(url);
      downloadUrl(url, fileName);
    },

    shareLocalFile: async ({ uri, fileName }) => downloadUrl(uri, fileName),
    deleteCachedFiles: async () => objectUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
  };
}
