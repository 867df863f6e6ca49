// Logs take an allowlist of fields. URLs and error messages hold members' data and are never logged.

function getStackFrames(error) {
  const stackWithoutMessage = String(error.stack).replace(error.message, '');
  return stackWithoutMessage.split('\n').filter((line) => line.startsWith('    at '));
}

export function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    causeCode: error.cause?.code,
    stackFrames: getStackFrames(error),
  };
}

export function registerRequestLogging(server) {
  server.addHook('onResponse', async (request, reply) => {
    const fields = {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    };
    request.log.info(fields, 'request completed');
  });
}
