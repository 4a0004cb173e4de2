/**
 * Returns the words of a name in the form in which names are compared: lower case, without
 * diacritics or apostrophes, with ß as ss and with ä, ae and a alike (likewise ö and ü).
 */
export function foldNameToWords(name: string): string[] {
  const words = name
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’`´]/g, '')
    .replace(/ß/g, 'ss')
    .replace(/([aou])e/g, '$1')
    .match(/[a-z0-9]+/g);
  return words ?? [];
}

/** Like `foldNameToWords`, but also ignores where the words are divided. */
export function foldName(name: string): string {
  return foldNameToWords(name).join('');
}
