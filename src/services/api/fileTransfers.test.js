import { createExportApi } from './exportApi';
import { createLabApi } from './labApi';

const FILE = { fileName: 'report.pdf', formDataPart: new Blob(['%PDF-1.7']) };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each([
  ['an upload', 'onUploadProgress', (client) => createLabApi(client).uploadFile({ file: FILE })],
  ['a download', 'onDownloadProgress', (client) => createLabApi(client).downloadFile('id')],
  ['an export', 'onDownloadProgress', (client) => createExportApi(client).downloadExport('json')],
])('%s', (description, progressHandlerName, startTransfer) => {
  let config;

  beforeEach(() => {
    const sendRequest = jest.fn(() => new Promise(() => {}));
    startTransfer({ sendRequest });
    [config] = sendRequest.mock.lastCall;
  });

  test('is aborted after 15 s without progress', () => {
    jest.advanceTimersByTime(15_000);

    expect(config.signal.aborted).toBe(true);
  });

  test('continues past 15 s while it makes progress', () => {
    jest.advanceTimersByTime(14_000);
    config[progressHandlerName]({ progress: 0.5 });
    jest.advanceTimersByTime(14_000);

    expect(config.signal.aborted).toBe(false);
    expect(config.timeout).toBe(0);
  });
});
