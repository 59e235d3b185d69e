// What only the stand-in does: fail on request, and answer the app without a network.
import axios from 'axios';
import { expect, test, vi } from 'vitest';
import { memoryOffice } from '../support/backends.js';
import { somePdf } from '../support/office.js';
import { refusedAs } from '../support/refusals.js';

const ADDRESS = 'https://warkat.example';

async function appOnStandIn() {
  const office = await memoryOffice();
  const headers = { Authorization: `Bearer ${office.logClerk.session.access_token}` };
  const api = axios.create({
    baseURL: `${ADDRESS}/surat/`,
    adapter: office.memory.adapter,
    headers,
  });
  return { ...office, api, headers };
}

test('it says which calls need the server', async () => {
  const { admin, logClerk } = await memoryOffice();
  await refusedAs(logClerk.get('/agenda.pdf'), 501, 'needs_server');
  await refusedAs(admin.get('/admin/log'), 501, 'needs_server');
});

test('it fails as often as it is told to, with no effect', async () => {
  const { memory, logClerk } = await memoryOffice();
  memory.failNext(503, 2);
  await refusedAs(logClerk.registerLetter(), 503, 'unavailable');
  await refusedAs(logClerk.registerLetter(), 503, 'unavailable');
  memory.failNext(502);
  expect(await logClerk.attempt('GET', '/counts')).toMatchObject({ status: 502, body: undefined });
  expect(await logClerk.list('inbox')).toEqual([]);
});

test('it expires tokens, and ends sessions', async () => {
  const { memory, logClerk } = await memoryOffice();
  memory.expireTokens();
  await refusedAs(logClerk.counts(), 401, 'no_session');
  await logClerk.refresh();
  expect((await logClerk.counts()).unread).toBe(0);
  memory.endSessions();
  await refusedAs(logClerk.refresh(), 401, 'no_session');
});

test('axios carries JSON, queries, files and refusals through it', async () => {
  const { api, headers, memory } = await appOnStandIn();
  const { data: draft } = await api.post('/letters', {
    direction: 'internal',
    subject: 'Apel & rapat',
  });
  const found = await api.get('letters', { params: { box: 'outbox', q: 'apel & rapat' } });
  expect(found.data.items).toMatchObject([{ id: draft.id }]);
  await expect(api.post('/letters', {})).rejects.toMatchObject({
    response: { status: 400, data: { code: 'invalid' } },
  });

  const { bytes, name } = somePdf();
  const form = new FormData();
  form.append('file', new Blob([bytes]), name);
  const [onUploadProgress, onProgress] = [vi.fn(), vi.fn()];
  const { data: file } = await api.post(`/letters/${draft.id}/attachments`, form, {
    onUploadProgress,
  });
  expect(onUploadProgress).toHaveBeenCalledWith(expect.objectContaining({ loaded: 17, total: 17 }));

  const path = `/attachments/${file.id}`;
  expect((await api.get(path, { responseType: 'arraybuffer' })).data).toEqual(bytes.buffer);
  expect(await memory.download({ url: ADDRESS + path, headers, onProgress })).toEqual({
    status: 200,
    bytes,
  });
  expect(onProgress).toHaveBeenCalledWith(17, 17);
});

test('axios meets a lost connection, a timeout and a cancelled call', async () => {
  const { api, memory } = await appOnStandIn();
  memory.failNext('network');
  await expect(api.get('/counts')).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  memory.slowDown(5000);
  await expect(api.get('/counts', { timeout: 1 })).rejects.toMatchObject({ code: 'ECONNABORTED' });
  await expect(api.get('/counts', { signal: AbortSignal.timeout(1) })).rejects.toSatisfy(
    axios.isCancel,
  );
});
