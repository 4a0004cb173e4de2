import { type InferType, object, string } from 'yup';

// The limits of FeedbackRequest in server/openapi.json. A test fails if they differ from it.
export const MIN_MESSAGE_LENGTH = 10;
export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_ADDRESS_LENGTH = 254;
export const ADDRESS_PATTERN =
  /^[A-Za-z0-9_%+'-]+(\.[A-Za-z0-9_%+'-]+)*@([A-Za-z0-9-]+\.)+[A-Za-z][A-Za-z0-9-]+$/;

// With the flag u, the surrogate range matches only lone surrogates.
const UNSUPPORTED_CHARACTER_PATTERN = /[\0\ud800-\udfff]/u;

/** The error messages of the schema, which the form translates. */
export type FeedbackErrorCode =
  'tooShort' | 'tooLong' | 'unsupportedCharacter' | 'missingDescription' | 'invalidAddress';

/** Counts as the server does: Unicode code points after trimming. */
export function getMessageLength(message: string): number {
  return Array.from(message.trim()).length;
}

function isReplyAddress(address: string): boolean {
  return address.length <= MAX_ADDRESS_LENGTH && ADDRESS_PATTERN.test(address);
}

/** `initialMessage` is the text that the form filled in, which is no message by itself. */
export function createFeedbackFormSchema(initialMessage = '') {
  return object({
    message: string()
      .defined()
      .trim()
      .test('minLength', 'tooShort', (text) => getMessageLength(text) >= MIN_MESSAGE_LENGTH)
      .test('maxLength', 'tooLong', (text) => getMessageLength(text) <= MAX_MESSAGE_LENGTH)
      .test('unicode', 'unsupportedCharacter', (text) => !UNSUPPORTED_CHARACTER_PATTERN.test(text))
      .test('edited', 'missingDescription', (text) => !text || text !== initialMessage.trim()),
    replyTo: string()
      .defined()
      .trim()
      .test('address', 'invalidAddress', (address) => address === '' || isReplyAddress(address)),
  });
}

export type FeedbackFormValues = InferType<ReturnType<typeof createFeedbackFormSchema>>;
