// The app's one way to its server.
import axios from 'axios';
import { PATIENCE, SECOND } from '../../constants/phone';
import { withDeadline } from './deadline';

const isRecord = (data) => typeof data === 'object' && data !== null;

/** A proxy or a hotspot may answer in the server's place, with a page of its own. */
function failureOf({ status, data }) {
  if (typeof data?.code === 'string') return { ...data, status, fromServer: true };
  return status === 413 ? { code: 'too_large', status } : { code: 'bad_answer' };
}

function jsonIn(bytes) {
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return null;
  }
}

// An upload reads 100% once the system has taken its last bytes, which a slow line has yet to carry.
const timeToDrain = (size) => PATIENCE + Math.min(size / 10_000, 100) * SECOND;

/**
 * `credentials` is `{ current(), renewed(session), expired() }`, or absent before sign-in.
 * `watcher` hears `answered()` or `silent()` after each call. Calls throw failures (see failure.js).
 */
export function createClient({ address, adapter = 'xhr', device, credentials, watcher }) {
  const http = axios.create({ baseURL: address, adapter, validateStatus: null });
  let renewal;

  async function exchange(transfer, token, cancel) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    try {
      const answer = await withDeadline(
        (signal, extend) => transfer({ headers, signal, extend }),
        cancel,
      );
      if (answer.status >= 300 || !isRecord(answer.data)) throw failureOf(answer);
      watcher?.answered();
      return answer.data;
    } catch (failure) {
      if (failure.fromServer && failure.code !== 'unavailable') watcher?.answered();
      else watcher?.silent();
      throw failure;
    }
  }

  const json =
    (request) =>
    ({ headers, signal }) =>
      http.request({ ...request, headers: { ...request.headers, ...headers }, signal });

  /** However many calls find `staleToken` expired, they share one refresh. */
  async function renew(staleToken) {
    const { access_token, refresh_token } = credentials.current();
    if (access_token !== staleToken) return;
    renewal ??= exchange(json({ method: 'POST', url: '/auth/refresh', data: { refresh_token } }))
      .then(credentials.renewed)
      .finally(() => (renewal = undefined));
    await renewal;
  }

  async function signedIn(transfer, cancel) {
    const token = credentials?.current().access_token;
    try {
      return await exchange(transfer, token, cancel);
    } catch (failure) {
      if (!token || failure.status !== 401) throw failure;
    }
    try {
      await renew(token);
      return await exchange(transfer, credentials.current().access_token, cancel);
    } catch (failure) {
      if (failure.status === 401) credentials.expired();
      throw failure;
    }
  }

  return {
    /** `request` is `{ method, url, params, data, headers }`. */
    call: (request) => signedIn(json(request)),

    /** Posts `fields` and then `file`, `{ bytes, name, mime }`. `onProgress` hears a fraction. */
    async upload({ url, params, fields, file, onProgress, cancel }) {
      const copy = await device.lend(file);
      const transfer = ({ headers, signal, extend }) => {
        const form = new FormData();
        for (const [name, value] of Object.entries({ ...fields, file_name: file.name }))
          form.append(name, value);
        form.append('file', copy.part);
        const onUploadProgress = ({ progress = 0 }) => {
          extend(progress === 1 ? timeToDrain(file.bytes.length) : PATIENCE);
          onProgress?.(progress);
        };
        return http.postForm(url, form, { params, headers, signal, onUploadProgress });
      };
      return signedIn(transfer, cancel).finally(copy.release);
    },

    /** The bytes at `url`, if `isWhole(bytes)` says that they are the file and not a stranger's page. */
    download({ url, params, isWhole, onProgress, cancel }) {
      return signedIn(async ({ headers, signal, extend }) => {
        const { status, bytes } = await device.download({
          url: http.getUri({ url, params }),
          headers,
          signal,
          onProgress(loaded, total) {
            extend();
            if (total > 0) onProgress?.(loaded / total);
          },
        });
        if (status >= 300) return { status, data: jsonIn(bytes) };
        return { status, data: (await isWhole(bytes)) ? bytes : null };
      }, cancel);
    },
  };
}
