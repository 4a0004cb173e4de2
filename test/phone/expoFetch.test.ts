/** Runs the JavaScript half of expo/fetch over a mock of its native half. */
import { fetch } from 'expo/fetch';

import { STALL_TIMEOUT_MS, streamContent } from '~/services/content/contentRequests';

const { NativeRequest, NativeResponse } = globalThis.expo.modules.ExpoFetchModule;
const server = { apiUrl: 'https://api.florula.test', fetch };

let nativeResponse;

/** `onStart` replaces the native call that resolves once the response headers have arrived. */
function mockNativeRequest(onStart) {
  jest.spyOn(NativeResponse.prototype, 'addListener').mockImplementation(function (...parameters) {
    nativeResponse = this;
    return globalThis.expo.SharedObject.prototype.addListener.apply(this, parameters);
  });
  jest.spyOn(NativeRequest.prototype, 'start').mockImplementation(onStart);
}

/** The native request ends before the body is read, so no further event follows. */
async function endRequestBeforeFirstRead() {
  nativeResponse.emit('readyForJSFinalization');
}

function streamManifest(signal, onChunk = () => {}) {
  return streamContent(server, { path: '/content/manifest.json', signal }, onChunk);
}

beforeAll(() => Object.assign(NativeResponse.prototype, { status: 200, _rawHeaders: [] }));
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('passes on the chunks of a streamed body', async () => {
  mockNativeRequest(async () => {});
  jest.spyOn(NativeResponse.prototype, 'startStreaming').mockImplementation(async () => {
    nativeResponse.emit('didReceiveResponseData', Uint8Array.of(1, 2));
    nativeResponse.emit('didReceiveResponseData', Uint8Array.of(3));
    nativeResponse.emit('didComplete');
  });
  const onChunk = jest.fn();

  await streamManifest(new AbortController().signal, onChunk);

  expect(onChunk.mock.calls).toEqual([[Uint8Array.of(1, 2)], [Uint8Array.of(3)]]);
});

it('reports a stall if the connection breaks before the first read', async () => {
  mockNativeRequest(endRequestBeforeFirstRead);
  const onError = jest.fn();
  streamManifest(new AbortController().signal).catch(onError);

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ reason: 'stalled' }));
});

it('can be aborted after the connection broke before the first read', async () => {
  mockNativeRequest(endRequestBeforeFirstRead);
  const controller = new AbortController();
  const onError = jest.fn();
  streamManifest(controller.signal).catch(onError);
  await jest.advanceTimersByTimeAsync(1000);

  controller.abort();
  await jest.advanceTimersByTimeAsync(0);

  expect(onError).toHaveBeenCalled();
});
