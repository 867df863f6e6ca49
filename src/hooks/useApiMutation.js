import { useEffect, useRef, useState } from 'react';

import { useIsOnline } from './useDeviceState';
import { useFeedback } from './useFeedback';
import { useServices } from '../context/ServicesContext';
import { SESSION_ENDED } from '../services/api/ApiError';
import { getErrorMessage } from '../services/api/errorMessages';

/**
 * Wraps a write. mutate(input) calls sendRequest(input) once, never retries, ignores calls while one
 * is pending, and resolves to whether it succeeded. Success makes the visible queries fetch again.
 *
 * Options: successMessage is a toast; onSuccess(result, input) runs only while the component is
 * mounted; messagesByCode overrides error messages. An error is a toast, unless hasInlineError says
 * that the component shows errorMessage itself, as SubmitButton does.
 */
export function useApiMutation(sendRequest, options = {}) {
  const { successMessage, onSuccess, messagesByCode, hasInlineError = false } = options;
  const { cacheStore } = useServices();
  const { showToast } = useFeedback();
  const isOnline = useIsOnline();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);
  // A double tap arrives before the render that would disable the button.
  const isPendingRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  function handleSuccess(result, input) {
    cacheStore.getState().invalidateEntries();
    if (successMessage) {
      showToast(successMessage);
    }
    if (isMountedRef.current) {
      onSuccess?.(result, input);
    }
  }

  function handleFailure(requestError) {
    if (requestError.code === SESSION_ENDED) {
      return;
    }
    setError(requestError);
    if (!hasInlineError || !isMountedRef.current) {
      showToast(getErrorMessage(requestError, messagesByCode), { isError: true });
    }
  }

  async function mutate(input) {
    if (isPendingRef.current) {
      return false;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    let result;
    try {
      result = await sendRequest(input);
    } catch (requestError) {
      handleFailure(requestError);
      return false;
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
    handleSuccess(result, input);
    return true;
  }

  return {
    mutate,
    isPending,
    isDisabled: isPending || !isOnline,
    error,
    errorMessage: error && getErrorMessage(error, messagesByCode),
  };
}
