import { MINUTE, SECOND } from '@warkat/rules';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { PATIENCE } from '../../src/constants/phone.js';
import { readAddress } from '../../src/services/Http/address.js';
import { createClient } from '../../src/services/Http/client.js';
import { somePdf } from '../support/files.js';
import { nodeDevice } from '../support/node-device.js';

describe('the 20-second rule', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  /** Begins a transfer on a line that does nothing until the test makes it `move` or `end`. */
  async function begin(start) {
    const line = {};
    const carry = (signal, move, answer) =>
      new Promise((resolve, reject) => {
        signal.addEventListener('abort', reject);
        Object.assign(line, { move, end: () => resolve(answer) });
      });
    const client = createClient({
      address: 'https://surat.example',
      adapter: ({ signal, onUploadProgress }) =>
        carry(signal, (progress) => onUploadProgress({ progress }), { status: 200, data: '{}' }),
      device: {
        ...nodeDevice(),
        download: ({ signal, onProgress }) =>
          carry(signal, (part) => onProgress(part, 1), { status: 200, ...somePdf() }),
      },
    });
    start(client).then(
      () => (line.outcome = 'done'),
      ({ code }) => (line.outcome = code),
    );
    line.after = (time) => vi.advanceTimersByTimeAsync(time).then(() => line.outcome);
    await line.after(0);
    return line;
  }

  const TRANSFERS = [
    ['upload', (client) => client.upload({ url: '/file', file: somePdf('surat', 90_000) })],
    ['download', (client) => client.download({ url: '/file', isWhole: () => true })],
  ];

  test('gives a call 20 seconds and no more', async () => {
    const line = await begin((client) => client.call({ url: '/counts' }));
    expect(await line.after(20 * SECOND - 1)).toBeUndefined();
    expect(await line.after(1)).toBe('timeout');
  });

  test.each(TRANSFERS)('never cuts a slow %s that still moves', async (_kind, start) => {
    const line = await begin(start);
    for (let percent = 1; percent <= 100; percent++) {
      expect(await line.after(PATIENCE - 1)).toBeUndefined();
      line.move(percent / 100);
    }
    line.end();
    expect(await line.after(0)).toBe('done');
    expect(vi.getTimerCount()).toBe(0);
  });

  test.each(TRANSFERS)('cuts a stalled %s', async (_kind, start) => {
    const line = await begin(start);
    line.move(0.5);
    expect(await line.after(PATIENCE)).toBe('timeout');
  });

  test("leaves an upload's last bytes time to drain, but not for ever", async () => {
    const line = await begin(TRANSFERS[0][1]);
    line.move(1);
    expect(await line.after(PATIENCE)).toBeUndefined();
    expect(await line.after(MINUTE)).toBe('timeout');
  });
});

describe('a server address', () => {
  test.each([
    ['polda.example', 'https://polda.example'],
    [' HTTPS://Polda.Example:443/ ', 'https://polda.example'],
    ['https://polda.example/Surat/', 'https://polda.example/Surat'],
    ['192.0.2.7:8443/a/b', 'https://192.0.2.7:8443/a/b'],
    ['https://[2001:db8::443]', 'https://[2001:db8::443]'],
  ])('%s is read as %s', (typed, address) => expect(readAddress(typed)).toBe(address));

  test.each([
    '',
    'https://',
    'http://polda.example',
    'HTTP://polda.example',
    'ftp://polda.example',
    'https://polda.example@other.example',
    'https://polda.example/?next=x',
    'polda example',
  ])('"%s" is refused', (typed) => expect(readAddress(typed)).toBeNull());

  test('may be plain HTTP only where the entry point says so', () => {
    expect(readAddress('http://localhost:80', { allowHttp: true })).toBe('http://localhost:80');
  });
});
