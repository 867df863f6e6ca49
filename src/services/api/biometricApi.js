export function createBiometricApi(client) {
  return {
    listReadings: (query) => client.get('/biometrics', query),
    saveReadings: (readings) => client.post('/biometrics', { readings }),
    deleteReading: (id) => client.delete(`/biometrics/${id}`),
  };
}
