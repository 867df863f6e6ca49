export function createAccountApi(client) {
  return { deleteAccount: () => client.delete('/me') };
}
