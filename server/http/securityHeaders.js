const SECURITY_HEADERS = {
  // Phones' HTTP stacks would otherwise keep health data in their unencrypted disk caches.
  'cache-control': 'no-store',
  // No response is a page, so a browser may neither run nor frame one.
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

export function registerSecurityHeaders(server) {
  server.addHook('onRequest', (request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
}
