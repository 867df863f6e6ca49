/** sharedFiles holds the argument of each share, until deleteCachedFiles empties it. */
export function createFakeFiles() {
  const sharedFiles = [];
  const pickerSelections = [];

  return {
    sharedFiles,

    /** Makes the next pickFile return content, a Uint8Array. Without this, the picker is cancelled. */
    selectNextFile: (fileName, content) => pickerSelections.push({ fileName, content }),

    async pickFile(mimeType) {
      if (pickerSelections.length === 0) {
        return null;
      }
      const { fileName, content } = pickerSelections.shift();
      const formDataPart = new Blob([content], { type: mimeType });
      return { fileName, byteCount: content.length, formDataPart };
    },

    shareFile: async (file) => sharedFiles.push(file),
    shareLocalFile: async (file) => sharedFiles.push(file),
    deleteCachedFiles: async () => sharedFiles.splice(0),
  };
}
