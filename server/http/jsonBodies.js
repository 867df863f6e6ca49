/** Reads an empty JSON body as an absent one: many clients set Content-Type on every request. */
export function registerJsonBodyParser(server) {
  const { onProtoPoisoning, onConstructorPoisoning } = server.initialConfig;
  const parseJson = server.getDefaultJsonParser(onProtoPoisoning, onConstructorPoisoning);

  server.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) => {
    if (text === '') {
      done(null, undefined);
    } else {
      parseJson(request, text, done);
    }
  });
}
