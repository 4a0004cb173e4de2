const ACCEPTED = { outcome: 'accepted' };
export const REJECTED = { outcome: 'rejected' };
export const UNAVAILABLE = { outcome: 'unavailable' };

/** A `FeedbackSender` whose `send` is a mock. A timeout and a 5xx are both UNAVAILABLE. */
export function createFakeFeedbackSender(result = ACCEPTED) {
  return { send: jest.fn(async () => result) };
}
