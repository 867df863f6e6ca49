export function createAuthApi(client) {
  return { signOut: () => client.post('/auth/sign-out') };
}
