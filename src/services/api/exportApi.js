import { downloadBytes } from './fileTransfers';

export function createExportApi(client) {
  return {
    getDoctorSummary: () => client.get('/me/doctor-summary'),

    /** Resolves to a Uint8Array: an export can be many megabytes, so the phone never parses it. */
    downloadExport: (format) => downloadBytes(client, '/me/export', { format }),
  };
}
