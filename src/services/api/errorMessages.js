import { CONNECTION_FAILED, SESSION_ENDED } from './ApiError';

const SIGNED_OUT_MESSAGE = 'You have been signed out. Please sign in again.';

const MESSAGES_BY_CODE = {
  [CONNECTION_FAILED]: 'No internet connection. Check your connection and try again.',
  [SESSION_ENDED]: SIGNED_OUT_MESSAGE,
  unauthorized: SIGNED_OUT_MESSAGE,
  forbidden: 'This is not available on your account.',
  not_found: 'This is no longer available.',
  rate_limited: 'That was a lot of tries in a short time. Please wait a while and try again.',
  validation_failed: 'We could not save that. Please check the details and try again.',
};

/** Returns error in the member's words. messagesByCode overrides the general messages. */
export function getErrorMessage(error, messagesByCode = {}) {
  return (
    messagesByCode[error.code] ??
    MESSAGES_BY_CODE[error.code] ??
    'Something went wrong. Please try again.'
  );
}
