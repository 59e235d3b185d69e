// The two ways in which the app reaches a server, over `send`.
import axios, { AxiosError, CanceledError } from 'axios';

/** As with a real server, a call that its caller has given up on may still take effect. */
function unlessAborted(signal, start) {
  signal?.throwIfAborted();
  return new Promise((resolve, reject) => {
    signal?.addEventListener('abort', () => reject(signal.reason));
    start().then(resolve, reject);
  });
}

function reportUpload({ data, onUploadProgress }) {
  const total = [...data.values()].reduce((sum, part) => sum + (part.size ?? part.length), 0);
  onUploadProgress?.({ loaded: total, total, bytes: total, progress: 1, upload: true });
}

function explain(error, config) {
  if (config.signal?.aborted) return new CanceledError(undefined, config);
  const code = error.name === 'TimeoutError' ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK;
  return AxiosError.from(error, code, config, {});
}

async function exchange(send, config) {
  const { method, baseURL = '', data, signal, timeout } = config;
  const limits = [signal, timeout && AbortSignal.timeout(timeout)].filter(Boolean);
  return unlessAborted(AbortSignal.any(limits), () => {
    if (data instanceof FormData) reportUpload(config);
    return send({
      method,
      url: axios.getUri(config).replace(baseURL.replace(/\/$/, ''), ''),
      headers: config.headers.toJSON(),
      body: typeof data === 'string' ? JSON.parse(data) : data,
    });
  });
}

export const axiosAdapter = (send) => async (config) => {
  const { status, headers, bytes } = await exchange(send, config).catch((error) => {
    throw explain(error, config);
  });
  const data =
    config.responseType === 'arraybuffer' ? bytes.slice().buffer : new TextDecoder().decode(bytes);
  const response = { status, headers, data, config, request: {} };
  if (config.validateStatus?.(status) ?? true) return response;
  const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
  throw new AxiosError(`The answer was ${status}.`, code, config, response.request, response);
};

export const downloader =
  (send) =>
  async ({ url, headers, onProgress, signal }) => {
    const { status, bytes } = await unlessAborted(signal, () =>
      send({ method: 'GET', url, headers }),
    );
    onProgress?.(bytes.length, bytes.length);
    return { status, bytes };
  };
