// Logs take an allowlist of fields. URLs and error messages hold members' data and are never logged.
const LOGGED_FIELD_NAMES = ['method', 'route', 'statusCode', 'durationMs', 'err'];

function getStackFrames(error) {
  const stackWithoutMessage = String(error.stack).replace(error.message, '');
  return stackWithoutMessage.split('\n').filter((line) => line.startsWith('    at '));
}

function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    causeCode: error.cause?.code,
    stackFrames: getStackFrames(error),
  };
}

// This also filters what plugins log: @fastify/multipart traces the Authorization header.
function pickLoggedFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([name]) => LOGGED_FIELD_NAMES.includes(name)),
  );
}

export const LOG_FILTER_OPTIONS = {
  formatters: { log: pickLoggedFields },
  serializers: { err: serializeError },
};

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
