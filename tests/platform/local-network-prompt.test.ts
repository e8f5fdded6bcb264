import { AppState } from 'react-native';
import { expect, it, vi } from 'vitest';

import { CancelledError } from '@/lib/util/cancellation';
import {
  createForegroundDiscovery,
  createForegroundFetch,
} from '@/src/platform/local-network-prompt';

vi.mock('react-native', () => ({
  AppState: { currentState: 'inactive', addEventListener: vi.fn(() => ({ remove: vi.fn() })) },
}));

function startBrowseWhileInactive() {
  const bridge = { browseServices: vi.fn(), stopBrowsing: vi.fn() };
  const discovery = createForegroundDiscovery(bridge);
  const result = discovery.browseServices(['_meshcop._udp'], 5000);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  return { bridge, discovery, result, emitAppState };
}

it('starts the browse only when the app becomes active', async () => {
  const { bridge, result, emitAppState } = startBrowseWhileInactive();
  await new Promise(setImmediate);
  expect(bridge.browseServices).not.toHaveBeenCalled();
  emitAppState('active');
  await result;
  expect(bridge.browseServices).toHaveBeenCalledWith(['_meshcop._udp'], 5000);
});

it('does not start a browse that was stopped while waiting', async () => {
  const { bridge, discovery, result, emitAppState } = startBrowseWhileInactive();
  discovery.stopBrowsing();
  emitAppState('active');
  await expect(result).rejects.toThrow(CancelledError);
  expect(bridge.browseServices).not.toHaveBeenCalled();
});

it('repeats a request that failed under the prompt once the app is active', async () => {
  AppState.addEventListener.mockClear();
  const fetch = vi.fn().mockRejectedValueOnce(new Error('denied')).mockResolvedValue('response');
  const result = createForegroundFetch(fetch)('http://127.0.0.1/api/', {});
  await vi.waitUntil(() => AppState.addEventListener.mock.lastCall, 5000);
  expect(fetch).toHaveBeenCalledTimes(1);
  AppState.addEventListener.mock.lastCall[1]('active');
  expect(await result).toBe('response');
});

it('does not repeat a request that failed with no prompt', async () => {
  AppState.currentState = 'active';
  const fetch = vi.fn().mockRejectedValue(new Error('refused'));
  await expect(createForegroundFetch(fetch)('http://127.0.0.1/api/', {})).rejects.toThrow(
    'refused',
  );
  expect(fetch).toHaveBeenCalledTimes(1);
});
