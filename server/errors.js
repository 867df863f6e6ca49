/** An error whose code and message are sent to the client. message may hold request values. */
export class ApiError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class ValidationError extends ApiError {
  constructor(message) {
    super(400, 'validation_failed', message);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(message) {
    super(401, 'unauthorized', message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(message) {
    super(403, 'forbidden', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message) {
    super(404, 'not_found', message);
  }
}

export class TooManyRequestsError extends ApiError {
  constructor(code, message, retryAfterSeconds) {
    super(429, code, message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class ServiceUnavailableError extends ApiError {
  constructor(message, cause) {
    super(503, 'service_unavailable', message, { cause });
  }
}
