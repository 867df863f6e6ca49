import moment from 'moment';

import { useLockout } from './LockoutContext';
import { useApiMutation } from '../../src/hooks/useApiMutation';
import { useIsOnline } from '../../src/hooks/useDeviceState';
import { CONNECTION_FAILED } from '../../src/services/api/ApiError';
import { getErrorMessage } from '../../src/services/api/errorMessages';

const MESSAGES_BY_CODE = {
  code_unknown: 'Activation code unknown. Check each character and try again.',
  code_used: 'Activation code already used. If you have an account, choose Sign in.',
  code_expired: 'Activation code expired. Ask your provider for a new one.',
  email_rejected: 'We could not send an e-mail to that address. Check the spelling and try again.',
  otp_invalid: 'That code is not right, or it has expired. Try again, or ask for a new one.',
};

/** The refusal that starts a lockout has Retry-After, as do the auth_locked responses after it. */
function isLockoutError({ code, retryAfterSeconds }) {
  return retryAfterSeconds > 0 && code !== 'rate_limited';
}

function describeError(error) {
  // LockoutNotice explains a lockout, and disappears when it ends.
  if (!error || isLockoutError(error)) {
    return null;
  }
  if (error.code === 'rate_limited') {
    const delay = moment.duration(error.retryAfterSeconds, 'seconds').humanize();
    return `That was a lot of tries in a short time. Please try again in ${delay}.`;
  }
  return getErrorMessage(error, MESSAGES_BY_CODE);
}

/** useApiMutation for the routes that the lockout guards. The screen shows errorMessage. */
export function useAuthMutation(sendRequest, options) {
  const { isLocked, startLockout } = useLockout();
  const isOnline = useIsOnline();

  async function sendAttempt(input) {
    try {
      return await sendRequest(input);
    } catch (error) {
      if (isLockoutError(error)) {
        startLockout(error.retryAfterSeconds);
      }
      throw error;
    }
  }

  const mutation = useApiMutation(sendAttempt, {
    ...options,
    hasInlineError: true,
    messagesByCode: MESSAGES_BY_CODE,
  });

  return {
    ...mutation,
    isDisabled: mutation.isDisabled || isLocked,
    errorMessage: describeError(isOnline ? mutation.error : { code: CONNECTION_FAILED }),
  };
}
