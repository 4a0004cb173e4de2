import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { formatCredit } from '~/components/images/formatCredit';
import { Photo } from '~/components/images/Photo';
import { ZoomViewer } from '~/components/images/ZoomViewer';
import { TraitValuePictogram } from '~/components/pictograms/TraitValuePictogram';
import { ScientificName } from '~/components/ScientificName';
import { QueryView } from '~/components/ui/QueryView';
import { SectionHeader } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { readTraitHelp } from '~/db/content/traitHelp';
import type { Trait } from '~/domain/catalog';
import type { TraitExample, TraitHelp } from '~/domain/key/traitHelp';
import { useCatalog, useContentQuery } from '~/hooks/useContent';
import { useLanguage } from '~/hooks/useLanguage';

import { useKeyLayout } from './useKeyLayout';

export function TraitHelpSheet({ trait, onClose }: { trait: Trait; onClose: () => void }) {
  const query = useContentQuery(['traitHelp', trait.id], (connection, language) =>
    readTraitHelp(connection, trait.id, language),
  );
  return (
    <Sheet title={trait.label[useLanguage()]} onClose={onClose}>
      <QueryView query={query}>{(help) => <HelpContent trait={trait} help={help} />}</QueryView>
    </Sheet>
  );
}

function HelpContent({ trait, help }: { trait: Trait; help: TraitHelp }) {
  const { t } = useTranslation();
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const images = useMemo(() => help.examples.map(({ image }) => image), [help]);
  return (
    <>
      <Text variant="paragraph" color="textSecondary" className="px-4">
        {help.explanation}
      </Text>
      <SectionHeader title={t('key.help.examples')} />
      <View className="flex-row flex-wrap gap-y-4 px-2.5">
        {help.examples.map((example, index) => (
          <ExampleTile
            key={example.valueId}
            trait={trait}
            example={example}
            onPress={() => setZoomedIndex(index)}
          />
        ))}
      </View>
      {zoomedIndex !== null && (
        <ZoomViewer
          images={images}
          initialIndex={zoomedIndex}
          onClose={() => setZoomedIndex(null)}
        />
      )}
    </>
  );
}

interface ExampleTileProps {
  trait: Trait;
  example: TraitExample;
  onPress: () => void;
}

function ExampleTile({ trait, example: { valueId, image }, onPress }: ExampleTileProps) {
  const { t } = useTranslation();
  const { isSingleColumn } = useKeyLayout();
  const value = trait.values.find(({ id }) => id === valueId)!;
  const label = value.label[useLanguage()];
  const { scientificName } = useCatalog().speciesById.get(image.speciesId)!;
  return (
    <Pressable
      role="button"
      aria-label={t('key.help.exampleImage', { value: label, species: scientificName })}
      onPress={onPress}
      className="px-1.5 active:opacity-70"
      style={{ width: isSingleColumn ? '100%' : '50%' }}
    >
      <Photo image={image} className="aspect-square rounded-photo" />
      <View className="flex-row items-center gap-1.5 pt-2">
        <TraitValuePictogram trait={trait} value={value} size={22} color="primary" />
        <Text variant="labelStrong" className="shrink">
          {label}
        </Text>
      </View>
      <ScientificName name={scientificName} variant="scientificSmall" />
      <Text variant="micro" color="textMuted">
        {formatCredit(image, t)}
      </Text>
    </Pressable>
  );
}
