import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import type { Language } from '~/domain/catalog';

const LOCALES = { de, en: enGB };
const PATTERNS = {
  date: 'PP',
  time: 'p',
  dateTime: 'PP, p',
  dayMonth: 'do MMM',
  day: 'd',
  month: 'LLL',
  weekdayInitial: 'EEEEE',
};

export function formatDateTime(
  time: Date,
  style: keyof typeof PATTERNS,
  language: Language,
): string {
  return format(time, PATTERNS[style], { locale: LOCALES[language] });
}
