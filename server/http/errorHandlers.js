import { STATUS_CODES } from 'node:http';

import { ApiError, NotFoundError } from '../errors.js';

const ERROR_CODE_BY_STATUS = {
  408: 'request_timeout',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
};
const STATUS_BY_PARSER_ERROR_CODE = { ERR_HTTP_REQUEST_TIMEOUT: 408, HPE_HEADER_OVERFLOW: 431 };

function getClientErrorCode(statusCode) {
  return ERROR_CODE_BY_STATUS[statusCode] ?? 'validation_failed';
}

function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, getClientErrorCode(error.statusCode), error.message);
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

export function sendError(error, request, reply) {
  const { statusCode, code, message, retryAfterSeconds } = toApiError(error);
  if (statusCode >= 500) {
    request.log.error({ err: error }, 'request failed');
  }
  if (retryAfterSeconds) {
    reply.header('retry-after', retryAfterSeconds);
  }
  return reply.code(statusCode).send({ code, message });
}

/** Answers a request that Node's HTTP parser refused, for which no reply object exists. */
export function sendParserError(error, socket) {
  if (socket.writable) {
    const statusCode = STATUS_BY_PARSER_ERROR_CODE[error.code] ?? 400;
    const body = JSON.stringify({ code: getClientErrorCode(statusCode), message: error.message });
    const headerLines = [
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
      'Connection: close',
      'Content-Type: application/json; charset=utf-8',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}

export function registerErrorHandlers(server) {
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new NotFoundError(`Route ${request.method} ${request.url} does not exist`);
  });
}
