import { createApiClient } from '~/api/createApiClient';
import { createApiFeedbackSender, SEND_TIMEOUT_MS } from '~/services/feedback/feedbackSender';

const MESSAGE = { id: 'id-1', message: '0123456789', replyTo: null };

function sendWith(fetch) {
  const client = createApiClient({ apiUrl: 'https://api.florula.test', fetch });
  return createApiFeedbackSender(client).send(MESSAGE);
}

afterEach(() => jest.useRealTimers());

it.each([
  ['200 with the id', 'accepted', 200, '{"id":"id-1"}'],
  ['200 with another id', 'unavailable', 200, '{"id":"id-2"}'],
  ['200 with a login page', 'unavailable', 200, '<html>Log in</html>'],
  ['200 with no body', 'unavailable', 200, ''],
  ['422', 'rejected', 422, '{"detail":[]}'],
  ['413 with plain text', 'rejected', 413, 'Too large'],
  ['500', 'unavailable', 500, 'Internal Server Error'],
])('treats %s as %s', async (_name, outcome, status, body) => {
  expect(await sendWith(async () => new Response(body, { status }))).toMatchObject({ outcome });
});

it('reports Retry-After in milliseconds', async () => {
  const response = new Response('{}', { status: 503, headers: { 'Retry-After': '90' } });

  expect(await sendWith(async () => response)).toEqual({
    outcome: 'unavailable',
    retryAfterMs: 90_000,
  });
});

it('aborts a request after the timeout', async () => {
  jest.useFakeTimers();
  const result = sendWith(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(await result).toEqual({ outcome: 'unavailable' });
});

it('times out a request that ignores its abort signal', async () => {
  jest.useFakeTimers();
  const onResult = jest.fn();
  sendWith(() => new Promise(() => {})).then(onResult);

  await jest.advanceTimersByTimeAsync(SEND_TIMEOUT_MS);

  expect(onResult).toHaveBeenCalledWith({ outcome: 'unavailable' });
});
