import {
  ADDRESS_PATTERN,
  createFeedbackFormSchema,
  MAX_ADDRESS_LENGTH,
  MAX_MESSAGE_LENGTH,
  MIN_MESSAGE_LENGTH,
} from '~/services/feedback/feedbackFormSchema';

import openApi from '../../server/openapi.json';
import cases from '../../server/tests/server/feedback_cases.json';

const schema = createFeedbackFormSchema();

it('has the limits that the server declares', () => {
  expect(openApi.components.schemas.FeedbackRequest.properties).toMatchObject({
    message: { minLength: MIN_MESSAGE_LENGTH, maxLength: MAX_MESSAGE_LENGTH },
    replyTo: {
      anyOf: [{ maxLength: MAX_ADDRESS_LENGTH, pattern: ADDRESS_PATTERN.source }, { type: 'null' }],
    },
  });
});

it.each(cases.messages)('agrees with the server on the message $name', ({ value, isAccepted }) => {
  expect(schema.isValidSync({ message: value, replyTo: '' })).toBe(isAccepted);
});

it.each(cases.replyAddresses)(
  'agrees with the server on the address $name',
  ({ value, isAccepted }) => {
    expect(schema.isValidSync({ message: '0123456789', replyTo: value })).toBe(isAccepted);
  },
);
