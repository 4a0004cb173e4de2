import type { feedback as english } from '../en/feedback';

export const feedback: typeof english = {
  title: 'Feedback',
  reportTitle: 'Fehler melden',
  introduction:
    'Hast du einen Fehler gefunden, oder fehlt dir etwas? Du kannst auch offline schreiben.',
  reportPrefix: 'Fehler bei {{name}} (Inhalt {{version}}): ',
  message: 'Nachricht',
  messageLength: '{{length}} von {{maxLength}} Zeichen',
  replyTo: 'E-Mail (freiwillig)',
  replyToHint: 'Nur nötig, wenn du eine Antwort möchtest.',
  send: 'Senden',
  thanks: 'Danke! Deine Nachricht liegt im Postausgang.',
  errors: {
    tooShort: 'Bitte schreibe mindestens {{minLength}} Zeichen.',
    tooLong: 'Bitte kürze deine Nachricht auf {{maxLength}} Zeichen. Sie hat {{length}}.',
    unsupportedCharacter: 'Deine Nachricht enthält ein Zeichen, das sich nicht senden lässt.',
    missingDescription: 'Bitte ergänze, was nicht stimmt.',
    invalidAddress: 'Gib eine Adresse wie name@example.org ein, ohne Umlaute und Leerzeichen.',
  },
  outbox: {
    title: 'Postausgang',
    empty: 'Hier erscheinen die Nachrichten, die du sendest.',
    statuses: { queued: 'Wartet', sent: 'Gesendet', failed: 'Nicht gesendet' },
    offline: 'Wird gesendet, sobald du online bist.',
    sending: 'Wird gesendet …',
    retrying:
      'Versuch {{attemptCount}} von {{maxAttemptCount}} kam nicht an. Florula versucht es erneut.',
    failed: 'Diese Nachricht ließ sich nicht zustellen.',
    delete: 'Löschen',
    deleteTitle: 'Nachricht löschen?',
    deleteMessage: 'Sie wurde nicht gesendet, und ihr Text geht verloren.',
    deleteConfirm: 'Nachricht löschen',
  },
};
