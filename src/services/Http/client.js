// The app's one way to its server.
import axios from 'axios';
import { SECOND } from '@warkat/rules';
import { PATIENCE } from '../../constants/phone';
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

// A phone sends a whole file before it reads the 401, so from this size on the token is tried first.
const LARGE_FILE = 100_000;

// A weak line mostly dies without a word, so it is looked into before a call has run out of time.
const DOUBT_AFTER = 4 * SECOND;

function lendCopy(device, file) {
  try {
    return device.lend(file);
  } catch {
    throw { code: 'phone_full' };
  }
}

/**
 * `credentials` is `{ current(), renewed(session), expired() }`, or absent before sign-in.
 * `watcher` hears whether the server has `answered()` or is `silent()`. Calls throw failures (see failure.js).
 */
export function createClient({ address, adapter = 'xhr', device, credentials, watcher }) {
  const http = axios.create({ baseURL: address, adapter, validateStatus: null });
  const underWay = new Set();
  let stopped = false;
  let renewal;

  async function exchange(transfer, { token, cancel, holds }) {
    if (stopped) throw { code: 'no_session' };
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    const own = new AbortController();
    underWay.add(own);
    try {
      const answer = await withDeadline(
        (signal, extend) => transfer({ headers, signal, extend }),
        [cancel, own.signal],
      );
      const { status, data } = answer;
      if (status >= 300 || !isRecord(data) || (holds && !data[holds])) throw failureOf(answer);
      watcher?.answered();
      return data;
    } catch (failure) {
      if (failure.fromServer && failure.code !== 'unavailable') watcher?.answered();
      else if (!failure.cancelled) watcher?.silent();
      throw failure;
    } finally {
      underWay.delete(own);
    }
  }

  const json =
    (request) =>
    ({ headers, signal }) =>
      http.request({ ...request, headers: { ...request.headers, ...headers }, signal });

  /** Only a refused refresh ends the session. */
  async function refresh({ refresh_token }) {
    const request = { method: 'POST', url: '/auth/refresh', data: { refresh_token } };
    try {
      await credentials.renewed(await exchange(json(request), { holds: 'refresh_token' }));
    } catch (failure) {
      if (failure.status === 401) credentials.expired?.();
      throw failure;
    }
  }

  /**
   * However many calls find their token expired, they share one refresh. A call that slept long may
   * find that token's successor expired too, hence the second renewal.
   */
  async function signedIn(transfer, options, renewals = 2) {
    const token = credentials?.current().access_token;
    try {
      return await exchange(transfer, { ...options, token });
    } catch (failure) {
      if (!token || failure.status !== 401 || !renewals) throw failure;
    }
    if (credentials.current().access_token === token)
      await (renewal ??= refresh(credentials.current()).finally(() => (renewal = undefined)));
    return signedIn(transfer, options, renewals - 1);
  }

  /**
   * `request` is `{ method, url, params, data, headers, holds }`. `holds` names a field that the
   * server's answer has, for where it would do harm to believe a stranger's JSON.
   */
  function call({ holds, ...request }) {
    const doubt = setTimeout(() => watcher?.silent(), DOUBT_AFTER);
    return signedIn(json(request), { holds }).finally(() => clearTimeout(doubt));
  }
  const cutCalls = () => underWay.forEach((controller) => controller.abort());

  return {
    call,
    /** Fails the calls under way, so that none of their answers arrives. */
    cutCalls,
    stop() {
      stopped = true;
      cutCalls();
    },

    /**
     * Posts `fields` and then `file`, `{ bytes, name, mime }`. `onProgress` hears a fraction.
     * `workTime` is how much longer the server may take once it has the file.
     */
    async upload({ url, params, fields, file, onProgress, workTime = 0, ...options }) {
      if (file.bytes.length >= LARGE_FILE) await call({ url: '/me' });
      const copy = lendCopy(device, file);
      const transfer = ({ headers, signal, extend }) => {
        const form = new FormData();
        for (const [name, value] of Object.entries({ ...fields, file_name: file.name }))
          form.append(name, value);
        form.append('file', copy.part);
        const onUploadProgress = ({ progress = 0 }) => {
          extend(progress === 1 ? timeToDrain(file.bytes.length) + workTime : PATIENCE);
          onProgress?.(progress);
        };
        return http.postForm(url, form, { params, headers, signal, onUploadProgress });
      };
      return signedIn(transfer, options).finally(copy.release);
    },

    /** The bytes at `url`, if `isWhole(bytes)` says that they are the file and not a stranger's page. */
    download({ url, params, isWhole, onProgress, cancel }) {
      const transfer = async ({ headers, signal, extend }) => {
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
      };
      return signedIn(transfer, { cancel });
    },
  };
}
