import { create as createAxios } from 'axios';

import { ApiError, CONNECTION_FAILED, SESSION_ENDED } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

function toApiError({ response, message }) {
  if (!response || response.status >= 500) {
    return new ApiError(CONNECTION_FAILED, message);
  }
  return new ApiError(response.data?.code, response.data?.message ?? message, {
    status: response.status,
    retryAfterSeconds: Number(response.headers['retry-after'] ?? 0),
  });
}

/** The app's one axios instance. Each method resolves to the response body or rejects with ApiError. */
export function createHttpClient({ apiUrl, httpAdapter, sessionStore, onUnauthorized }) {
  const axiosInstance = createAxios({
    adapter: httpAdapter,
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
  });

  function assertSameSession(token) {
    if (sessionStore.getState().token !== token) {
      throw new ApiError(SESSION_ENDED, 'The session token changed while the request was pending');
    }
  }

  /** config is an axios request configuration. */
  async function sendRequest(config) {
    const { token, installationId } = sessionStore.getState();
    const headers = {
      Authorization: token && `Bearer ${token}`,
      'X-Installation-Id': installationId,
      ...config.headers,
    };
    let response;
    try {
      response = await axiosInstance.request({ ...config, headers });
    } catch (error) {
      assertSameSession(token);
      if (token && error.response?.status === 401) {
        await onUnauthorized();
      }
      throw toApiError(error);
    }
    assertSameSession(token);
    if (response.headers['content-type']?.includes('text/html')) {
      throw new ApiError(
        CONNECTION_FAILED,
        `${config.url} returned HTML, as a captive portal does`,
      );
    }
    return response.data;
  }

  async function deleteResource(url) {
    try {
      return await sendRequest({ method: 'delete', url });
    } catch (error) {
      // A delete that is repeated after a timeout finds the record already gone.
      if (error.status === 404) {
        return null;
      }
      throw error;
    }
  }

  return {
    sendRequest,
    get: (url, params) => sendRequest({ method: 'get', url, params }),
    post: (url, data = {}, params = {}) => sendRequest({ method: 'post', url, data, params }),
    put: (url, data = {}) => sendRequest({ method: 'put', url, data }),
    patch: (url, data) => sendRequest({ method: 'patch', url, data }),
    delete: deleteResource,
  };
}
