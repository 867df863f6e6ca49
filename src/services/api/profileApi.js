export function createProfileApi(client) {
  return {
    getProfile: () => client.get('/me'),
    updateProfile: (changes) => client.patch('/me', changes),
  };
}
