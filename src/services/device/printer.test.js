import { printToFileAsync } from 'expo-print';

import { printer } from './printer';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', numberOfPages: 1 })),
}));

const DOCUMENT = { html: '<p>Hello</p>', documentName: 'Summary', marginPoints: 36 };

test('describes the printed file as a named PDF', async () => {
  expect(await printer.printToFile(DOCUMENT)).toEqual({
    uri: 'file:///cache/Print/1.pdf',
    fileName: 'Summary.pdf',
    mimeType: 'application/pdf',
  });
});

test('prints on A4 with the given margin and unscaled text', async () => {
  await printer.printToFile(DOCUMENT);

  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: '<p>Hello</p>',
    width: 595,
    height: 842,
    margins: { top: 36, right: 36, bottom: 36, left: 36 },
    textZoom: 100,
  });
});
