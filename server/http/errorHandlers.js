import { ApiError, NotFoundError } from '../errors.js';

const ERROR_CODE_BY_STATUS = { 413: 'payload_too_large', 415: 'unsupported_media_type' };

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    const code = ERROR_CODE_BY_STATUS[error.statusCode] ?? 'validation_failed';
    return new ApiError(error.statusCode, code, error.message);
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

export function registerErrorHandlers(server) {
  server.setErrorHandler((error, request, reply) => {
    const { statusCode, code, message, retryAfterSeconds } = toApiError(error);
    if (statusCode >= 500) {
      request.log.error({ err: error }, 'request failed');
    }
    if (retryAfterSeconds) {
      reply.header('retry-after', retryAfterSeconds);
    }
    return reply.code(statusCode).send({ code, message });
  });

  server.setNotFoundHandler((request) => {
    throw new NotFoundError(`Route ${request.method} ${request.url} does not exist`);
  });
}
