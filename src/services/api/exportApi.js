export function createExportApi(client) {
  return {
    getDoctorSummary: () => client.get('/me/doctor-summary'),

    /** Resolves to a Uint8Array: an export can be many megabytes, so the phone never parses it. */
    async downloadExport(format) {
      const config = { url: '/me/export', params: { format }, responseType: 'arraybuffer' };
      return new Uint8Array(await client.sendRequest(config));
    },
  };
}
