export const feedback = {
  title: 'Feedback',
  reportTitle: 'Report an error',
  introduction:
    'Found a mistake, or is something missing? You can also write while you are offline.',
  reportPrefix: 'Error in {{name}} (content {{version}}): ',
  message: 'Message',
  messageLength: '{{length}} of {{maxLength}} characters',
  replyTo: 'Email (optional)',
  replyToHint: 'Only needed if you would like a reply.',
  send: 'Send',
  thanks: 'Thank you! Your message is in the outbox.',
  errors: {
    tooShort: 'Please write at least {{minLength}} characters.',
    tooLong: 'Please shorten your message to {{maxLength}} characters. It has {{length}}.',
    unsupportedCharacter: 'Your message contains a character that cannot be sent.',
    missingDescription: 'Please add what is wrong.',
    invalidAddress: 'Enter an address like name@example.org, without umlauts or spaces.',
  },
  outbox: {
    title: 'Outbox',
    empty: 'Messages that you send appear here.',
    statuses: { queued: 'Queued', sent: 'Sent', failed: 'Failed' },
    offline: 'Will send when online.',
    sending: 'Sending…',
    retrying:
      'Attempt {{attemptCount}} of {{maxAttemptCount}} did not get through. Florula will try again.',
    failed: 'This message could not be delivered.',
    delete: 'Delete',
    deleteTitle: 'Delete this message?',
    deleteMessage: 'It has not been sent, and its text will be gone.',
    deleteConfirm: 'Delete message',
  },
};
