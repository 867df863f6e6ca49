import { downloadBytes, sendTransfer } from './fileTransfers';

export function createLabApi(client) {
  return {
    listResults: (query) => client.get('/labs', query),
    listSeries: (query) => client.get('/labs/series', query),
    getResult: (id, query) => client.get(`/labs/${id}`, query),
    saveResult: (labResult, query) => client.post('/labs', labResult, query),
    updateResult: (id, changes) => client.patch(`/labs/${id}`, changes),
    reviewResult: (id, query) => client.post(`/labs/${id}/review`, {}, query),
    downloadFile: (id, query) => downloadBytes(client, `/labs/${id}/file`, query),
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
  };
}
