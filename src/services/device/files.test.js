import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

// expo-file-system runs on its own in-memory native module.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const PDF = { fileName: 'report.pdf', mimeType: 'application/pdf' };

afterEach(() => files.deleteCachedFiles());

function writeTemporaryFile(content) {
  const file = new File(Paths.cache, 'temporary.pdf');
  file.create();
  file.write(content);
  return file.uri;
}

function pickDocument(content) {
  const assets = [{ uri: writeTemporaryFile(content), name: 'Bloods.pdf' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  return files.pickFile('application/pdf');
}

function readSharedText() {
  return new File(shareAsync.mock.lastCall[0]).text();
}

test('reads the size of a picked file from the file system', async () => {
  expect(await pickDocument('%PDF-1.7')).toMatchObject({ fileName: 'Bloods.pdf', byteCount: 8 });
});

test("a picked file's form part refers to its content", async () => {
  const { formDataPart } = await pickDocument('%PDF-1.7');

  expect(await new File(formDataPart.uri).text()).toBe('%PDF-1.7');
});

test('a cancelled picker gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile('application/pdf')).toBeNull();
});

test('shareFile replaces an earlier file of the same name', async () => {
  await files.shareFile({ ...PDF, content: 'earlier' });

  await files.shareFile({ ...PDF, content: 'later' });

  expect(await readSharedText()).toBe('later');
});

test('shareLocalFile replaces an earlier file of the same name', async () => {
  await files.shareLocalFile({ ...PDF, uri: writeTemporaryFile('earlier') });

  await files.shareLocalFile({ ...PDF, uri: writeTemporaryFile('later') });

  expect(await readSharedText()).toBe('later');
});

test('deleteCachedFiles erases picked and shared files', async () => {
  await pickDocument('picked');
  await files.shareFile({ fileName: 'data.json', mimeType: 'application/json', content: '{}' });
  await files.shareLocalFile({ ...PDF, uri: writeTemporaryFile('printed') });

  await files.deleteCachedFiles();

  expect(Paths.cache.list()).toEqual([]);
});
