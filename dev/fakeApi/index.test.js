import { jest } from '@jest/globals';

import { createFakeApi } from './index.js';

const VIDEO_URL = 'https://videos.example.test/clips/1';

afterEach(() => jest.useRealTimers());

test('responds only after the delay', async () => {
  jest.useFakeTimers();
  const api = createFakeApi();
  const onResponse = jest.fn();
  api.setDelay(1000);
  api.fetchMetadata(VIDEO_URL).then(onResponse);
  await jest.advanceTimersByTimeAsync(999);
  expect(onResponse).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onResponse).toHaveBeenCalled();
});

test('cancels a delayed call when its signal aborts', async () => {
  const controller = new AbortController();
  const call = createFakeApi({ delayMs: 600_000 }).fetchMetadata(VIDEO_URL, {
    signal: controller.signal,
  });
  controller.abort();
  await expect(call).rejects.toMatchObject({ code: 'canceled' });
});

test('rejects with network_error while offline', async () => {
  const api = createFakeApi();
  api.setOffline(true);
  await expect(api.fetchMetadata(VIDEO_URL)).rejects.toMatchObject({
    code: 'network_error',
    status: null,
  });
});

test('rejects with the refusal code and its status', async () => {
  const api = createFakeApi();
  api.setRefusal('rate_limited');
  await expect(api.fetchMetadata(VIDEO_URL)).rejects.toMatchObject({
    code: 'rate_limited',
    status: 429,
  });
});

test('does not apply a drive refusal to metadata', async () => {
  const api = createFakeApi({ refusalCode: 'drive_full' });
  api.setMetadata(VIDEO_URL, { title: 'Tide pools' });
  expect(await api.fetchMetadata(VIDEO_URL)).toMatchObject({ title: 'Tide pools' });
});
