import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { Species } from '~/domain/catalog';
import type { Region } from '~/domain/commonName';
import type { SpeciesPortrait } from '~/domain/portraits';
import {
  formatHeightRange,
  getCountryStatus,
  getSpeciesTraitValues,
} from '~/domain/speciesProfile';
import { useCatalog } from '~/hooks/useContent';
import { useLanguage } from '~/hooks/useLanguage';
import { useIsLargeText } from '~/theme/largeTextContext';

interface ProfileTableProps {
  species: Species;
  portrait: SpeciesPortrait;
}

/** Height, habitats, altitude and the status in each country. Rows without data are omitted. */
export function ProfileTable({ species, portrait }: ProfileTableProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const catalog = useCatalog();
  const language = useLanguage();

  // Labels can contain commas ("Meadow, pasture").
  const formatTrait = (traitCode: string) =>
    getSpeciesTraitValues(catalog, species, traitCode)
      .map(({ label }) => label[language])
      .join(' · ');
  const formatStatus = (region: Region) => {
    const { origin, redList } = getCountryStatus(portrait, region);
    return [
      origin && t(`species.origin.${origin}`),
      redList && t('species.profile.redList', { category: t(`species.redList.${redList}`) }),
    ]
      .filter(Boolean)
      .join('\n');
  };
  const rows = [
    ['height', formatHeightRange(portrait.heightMinCm, portrait.heightMaxCm, language)],
    ['habitat', formatTrait('habitat')],
    ['altitude', formatTrait('altitude')],
    ['ch', formatStatus('ch')],
    ['de', formatStatus('de')],
  ] as const;

  return (
    <View className="pb-1">
      <SectionHeader title={t('species.profile.title')} />
      {rows
        .filter(([, value]) => value !== '')
        .map(([field, value]) => (
          <View
            accessible
            key={field}
            className={clsx(
              'mx-4 border-t border-divider py-2.5',
              !isLargeText && 'flex-row gap-3',
            )}
          >
            <Text color="textMuted" className="min-w-24">
              {t(`species.profile.${field}`)}
            </Text>
            <Text className={clsx(!isLargeText && 'flex-1')}>{value}</Text>
          </View>
        ))}
    </View>
  );
}
