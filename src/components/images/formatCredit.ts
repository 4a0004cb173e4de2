import type { TFunction } from 'i18next';

import type { SpeciesImage } from '~/domain/portraits';

/** Turns an SPDX identifier such as CC-BY-SA-4.0 into the usual "CC BY-SA 4.0". */
export function formatLicense(license: string, t: TFunction): string {
  if (license === 'public-domain') return t('common.images.publicDomain');
  return license.replace(/^CC-/, 'CC ').replace(/-(\d)/, ' $1');
}

/** Returns a credit that is safe to show before an answer: it never names the species. */
export function formatCredit(image: SpeciesImage, t: TFunction): string {
  if (image.kind === 'drawing') return t('common.images.schematic');
  return [image.credit, formatLicense(image.license, t)].filter(Boolean).join(' · ');
}
