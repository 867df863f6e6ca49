import axios, { AxiosError } from 'axios';

/** An axios adapter that delivers requests to server in process, and records and disturbs them. */
export function createFakeTransport(server, network) {
  const requests = [];
  const interceptors = [];

  async function deliverRequest(config, url) {
    const response = await server.inject({
      method: config.method,
      url,
      headers: config.headers.toJSON(),
      payload: config.data,
    });
    config.onUploadProgress?.({ progress: 1 });
    const data =
      config.responseType === 'arraybuffer'
        ? new Uint8Array(response.rawPayload).buffer
        : response.body;
    return { status: response.statusCode, headers: response.headers, data };
  }

  async function httpAdapter(config) {
    const url = axios.getUri({ ...config, baseURL: '' });
    const requestLine = `${config.method.toUpperCase()} ${url}`;
    requests.push(requestLine);
    if (!(await network.checkIsOnline())) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const index = interceptors.findIndex(({ prefix }) => requestLine.startsWith(prefix));
    const deliver = () => deliverRequest(config, url);
    const response = await (index === -1
      ? deliver()
      : interceptors.splice(index, 1)[0].handleRequest(deliver));
    if (response.status >= 400) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  }

  // In each method, prefix is the start of a request line, such as 'POST /biometrics'.
  return {
    httpAdapter,

    listRequests: (prefix = '') => requests.filter((requestLine) => requestLine.startsWith(prefix)),

    /** Answers the next matching request without delivering it. */
    stubNextResponse(prefix, status, data = {}) {
      interceptors.push({ prefix, handleRequest: async () => ({ status, headers: {}, data }) });
    },

    /** Delivers the next matching request, then fails it as a timeout. */
    dropNextResponse(prefix) {
      async function handleRequest(deliver) {
        await deliver();
        throw new AxiosError('timeout exceeded', AxiosError.ECONNABORTED);
      }
      interceptors.push({ prefix, handleRequest });
    },

    /** Delivers the next matching request, and holds its response until the returned function is called. */
    delayNextResponse(prefix) {
      let releaseResponse;
      const released = new Promise((resolve) => {
        releaseResponse = resolve;
      });
      async function handleRequest(deliver) {
        const response = await deliver();
        await released;
        return response;
      }
      interceptors.push({ prefix, handleRequest });
      return releaseResponse;
    },
  };
}
