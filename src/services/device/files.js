import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Every picked, downloaded and exported file goes here, so that one deletion erases them all.
function getCacheDirectory() {
  return new Directory(Paths.cache, 'member-files');
}

function createCacheDirectory() {
  const directory = getCacheDirectory();
  directory.create({ idempotent: true });
  return directory;
}

export const files = {
  /** Resolves to { fileName, byteCount, formDataPart }, or to null when the picker is cancelled. */
  async pickFile(mimeType) {
    const { canceled, assets } = await getDocumentAsync({ type: mimeType });
    if (canceled) {
      return null;
    }
    // uri is the picker's own copy of the document, under a unique name.
    const [{ uri, name }] = assets;
    const file = new File(uri);
    await file.move(createCacheDirectory());
    return {
      fileName: name,
      byteCount: file.size,
      formDataPart: { uri: file.uri, name, type: mimeType },
    };
  },

  /** Opens the share sheet. content is a string or a Uint8Array. */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(createCacheDirectory(), fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  /** Moves the file at uri into the cache directory as fileName, and opens the share sheet. */
  async shareLocalFile({ uri, fileName, mimeType }) {
    const file = new File(createCacheDirectory(), fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType });
  },

  async deleteCachedFiles() {
    const directory = getCacheDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
