import { REQUEST_TIMEOUT_MS } from './createHttpClient';

/**
 * Sends a request that times out after REQUEST_TIMEOUT_MS without progress. axios's own timeout
 * would limit the whole transfer. onProgress receives the transferred fraction, from 0 to 1.
 */
export async function sendTransfer(client, config, onProgress) {
  const controller = new AbortController();
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  }

  function handleProgress({ progress = 0 }) {
    restartTimeout();
    onProgress?.(progress);
  }

  restartTimeout();
  try {
    return await client.sendRequest({
      ...config,
      timeout: 0,
      signal: controller.signal,
      [config.data ? 'onUploadProgress' : 'onDownloadProgress']: handleProgress,
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

/** Resolves to the response body as a Uint8Array. */
export async function downloadBytes(client, url, params) {
  return new Uint8Array(await sendTransfer(client, { url, params, responseType: 'arraybuffer' }));
}
