export function createCheckInApi(client) {
  return {
    listCheckIns: (query) => client.get('/check-ins', query),
    saveCheckIn: (checkIn) => client.put('/check-ins', checkIn),
    deleteCheckIn: (localDate) => client.delete(`/check-ins/${localDate}`),
  };
}
