import { type LocalDate, toLocalNoon } from '~/domain/localDate';
import { formatDateTime } from '~/i18n/formatDateTime';

import { useLanguage } from './useLanguage';

type DateStyle = Parameters<typeof formatDateTime>[1];

/** Returns a function that formats a calendar date in the interface language. */
export function useDateFormat(): (date: LocalDate, style: DateStyle) => string {
  const language = useLanguage();
  return (date, style) => formatDateTime(toLocalNoon(date), style, language);
}
