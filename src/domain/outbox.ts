type OutboxStatus = 'queued' | 'sent' | 'failed';

export interface FeedbackMessage {
  /** The server stores each id once, so a message can safely be sent again. */
  id: string;
  message: string;
  replyTo: string | null;
}

export interface DeliveryState {
  status: OutboxStatus;
  attemptCount: number;
}

export interface OutboxEntry extends FeedbackMessage, DeliveryState {
  /** ISO timestamp. */
  createdAt: string;
}

export type SendResult =
  | { outcome: 'accepted' }
  | { outcome: 'rejected' }
  | { outcome: 'unavailable'; retryAfterMs?: number };

export const MAX_SEND_ATTEMPTS = 5;

const FIRST_RETRY_DELAY_MS = 30_000;
const RETRY_DELAY_FACTOR = 4;

/** Returns the state of a queued entry after one more attempt. */
export function applySendResult(previousAttemptCount: number, result: SendResult): DeliveryState {
  const attemptCount = previousAttemptCount + 1;
  if (result.outcome === 'accepted') return { status: 'sent', attemptCount };
  const isFinal = result.outcome === 'rejected' || attemptCount >= MAX_SEND_ATTEMPTS;
  return { status: isFinal ? 'failed' : 'queued', attemptCount };
}

/** Returns the delay after `attemptCount` failed attempts: 30 s, then 2, 8 and 32 min. */
export function getRetryDelayMs(attemptCount: number, retryAfterMs = 0): number {
  const backoffMs = FIRST_RETRY_DELAY_MS * RETRY_DELAY_FACTOR ** Math.max(0, attemptCount - 1);
  return Math.max(backoffMs, retryAfterMs);
}
