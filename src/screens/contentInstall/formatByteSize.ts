import type { Language } from '~/domain/catalog';

/** Formats in decimal units, as phones do: "1.6 GB", "55 MB", "0.3 MB". */
export function formatByteSize(byteCount: number, language: Language): string {
  const [unit, unitBytes] = byteCount >= 999.5e6 ? ['GB', 1e9] : ['MB', 1e6];
  const value = byteCount === 0 ? 0 : Math.max(byteCount / unitBytes, 0.1);
  const digitCount = value > 0 && value < 10 ? 1 : 0;
  const number = value.toFixed(digitCount);
  return `${language === 'de' ? number.replace('.', ',') : number}\u00A0${unit}`;
}
