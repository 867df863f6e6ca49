export function createAuthApi(client) {
  return {
    /** With an activation code this starts an activation, and without one a sign-in. */
    requestEmailCode: ({ code, email }) =>
      code
        ? client.post('/auth/activate', { code, email })
        : client.post('/auth/sign-in', { email }),
    verifyEmailCode: ({ email, otp }) => client.post('/auth/verify', { email, otp }),
    signOut: () => client.post('/auth/sign-out'),
    signOutAllDevices: () => client.post('/auth/sign-out-all'),
  };
}
