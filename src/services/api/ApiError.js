/** No response arrived in time, or the server answered 5xx. */
export const CONNECTION_FAILED = 'connection_failed';
/** The response belongs to a session that has since ended, and is discarded. */
export const SESSION_ENDED = 'session_ended';

/** code is the server's error code, CONNECTION_FAILED or SESSION_ENDED. */
export class ApiError extends Error {
  constructor(code, message, { status, retryAfterSeconds } = {}) {
    super(message);
    this.code = code;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
