import type { ApiClient } from '~/api/createApiClient';
import { rejectOnAbort } from '~/api/rejectOnAbort';
import type { FeedbackMessage, SendResult } from '~/domain/outbox';

export interface FeedbackSender {
  /** Never rejects: a network error or a timeout is the outcome `unavailable`. */
  send(message: FeedbackMessage): Promise<SendResult>;
}

export const SEND_TIMEOUT_MS = 20_000;

export function createApiFeedbackSender(client: ApiClient): FeedbackSender {
  async function postFeedback(
    { id, message, replyTo }: FeedbackMessage,
    signal: AbortSignal,
  ): Promise<SendResult> {
    const { data, response } = await client.POST('/feedback', {
      body: { id, message, replyTo },
      signal,
    });
    // A captive portal also responds with 200, so only the echoed id proves delivery.
    if (data?.id === id) return { outcome: 'accepted' };
    if (response.status >= 400 && response.status < 500) return { outcome: 'rejected' };
    const retryAfterSeconds = Number(response.headers.get('Retry-After')) || 0;
    return { outcome: 'unavailable', retryAfterMs: retryAfterSeconds * 1000 };
  }

  return {
    async send(message) {
      const controller = new AbortController();
      const timeoutId = setTimeout(() => controller.abort(), SEND_TIMEOUT_MS);
      try {
        return await rejectOnAbort(postFeedback(message, controller.signal), controller.signal);
      } catch {
        return { outcome: 'unavailable' };
      } finally {
        clearTimeout(timeoutId);
      }
    },
  };
}
