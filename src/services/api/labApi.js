import { REQUEST_TIMEOUT_MS } from './createHttpClient';

/**
 * Sends a request that times out after REQUEST_TIMEOUT_MS without progress. axios's own timeout
 * would limit the whole transfer. onProgress receives the transferred fraction, from 0 to 1.
 */
async function sendTransfer(client, config, onProgress) {
  const controller = new AbortController();
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  function handleProgress({ progress = 0 }) {
    restartTimeout();
    onProgress?.(progress);
  }

  restartTimeout();
  try {
    return await client.sendRequest({
      ...config,
      timeout: 0,
      signal: controller.signal,
      [config.data ? 'onUploadProgress' : 'onDownloadProgress']: handleProgress,
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

export function createLabApi(client) {
  return {
    listResults: (query) => client.get('/labs', query),
    listSeries: (query) => client.get('/labs/series', query),
    getResult: (id, query) => client.get(`/labs/${id}`, query),
    saveResult: (labResult, query) => client.post('/labs', labResult, query),
    updateResult: (id, changes) => client.patch(`/labs/${id}`, changes),
    reviewResult: (id, query) => client.post(`/labs/${id}/review`, {}, query),
    deleteResult: (id) => client.delete(`/labs/${id}`),

    /** file is a result of files.pickFile. */
    uploadFile({ id, takenAt, file }, onProgress) {
      const data = new FormData();
      data.append('id', id);
      data.append('takenAt', takenAt);
      data.append('fileName', file.fileName);
      data.append('file', file.formDataPart);
      return sendTransfer(client, { method: 'post', url: '/labs/upload', data }, onProgress);
    },

    /** Resolves to a Uint8Array. */
    async downloadFile(id, query) {
      const config = { url: `/labs/${id}/file`, params: query, responseType: 'arraybuffer' };
      return new Uint8Array(await sendTransfer(client, config));
    },
  };
}
