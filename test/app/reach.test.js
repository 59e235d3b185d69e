import { afterEach, expect, test, vi } from 'vitest';
import { watchReach } from '../../src/services/Http/reach';

afterEach(() => vi.useRealTimers());

test('a dropped line is noticed although a last answer arrives during the probe', async () => {
  vi.useFakeTimers();
  const device = { onConnectionChange: vi.fn(() => () => {}) };
  const probe = () => Promise.reject({ code: 'unreachable' });
  const reach = watchReach({ device, probe, onChange() {} });
  const [hear] = device.onConnectionChange.mock.lastCall;

  hear(false);
  reach.answered();
  await vi.advanceTimersByTimeAsync(1500);
  expect(reach.isOnline()).toBe(false);
  reach.stop();
});
