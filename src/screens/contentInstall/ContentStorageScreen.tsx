import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { useInstalledPack } from '~/hooks/useContent';
import { useContentState, useContentStore } from '~/hooks/useContentStore';
import { useLanguage } from '~/hooks/useLanguage';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ContentActionBar } from './ContentActionBar';
import { ContentStatus } from './ContentStatus';
import { formatByteSize } from './formatByteSize';

export function ContentStorageScreen() {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const language = useLanguage();
  const { packStorage } = useAdapters();
  const { manifest, catalog } = useInstalledPack();
  const phase = useContentState((state) => state.phase);
  const { checkContent } = useContentStore();
  const isWaitingForDownload = phase === 'offered' || phase === 'paused' || phase === 'failed';
  const { data: freeBytes } = useQuery({
    queryKey: ['freeBytes', phase],
    queryFn: () => packStorage.getFreeBytes(),
    placeholderData: (previousBytes) => previousBytes,
    gcTime: 0,
  });

  return (
    <Screen>
      <NavigationBar
        title={t(isLargeText ? 'install.storage.titleShort' : 'install.storage.title')}
      />
      <ScrollView>
        <View className="min-h-28 justify-center p-4">
          <ContentStatus />
        </View>
        <SectionGap />
        <SectionHeader title={t('install.storage.section')} />
        <DetailRow
          label={t('install.storage.used')}
          value={formatByteSize(manifest.totalBytes, language)}
        />
        {freeBytes !== undefined && (
          <DetailRow
            label={t('install.storage.free')}
            value={formatByteSize(freeBytes, language)}
          />
        )}
        <DetailRow
          label={t('install.storage.species')}
          value={catalog.species.length.toLocaleString(language)}
        />
        <DetailRow
          label={t('install.storage.files')}
          value={manifest.fileCount.toLocaleString(language)}
        />
        <DetailRow label={t('install.storage.version')} value={manifest.version} />
        <Text color="textMuted" className="p-4">
          {t('install.storage.checkNote')}
        </Text>
        {isWaitingForDownload && (
          <Button
            variant="text"
            label={t('install.storage.check')}
            className="mx-4 self-start"
            onPress={checkContent}
          />
        )}
      </ScrollView>
      <ContentActionBar hasDivider />
    </Screen>
  );
}

function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View
      accessible
      className="ml-4 flex-row flex-wrap justify-between gap-x-3 border-b border-divider py-3.5 pr-4"
    >
      <Text variant="bodyLarge" className="max-w-full">
        {label}
      </Text>
      <Text variant="paragraph" color="textMuted" className="max-w-full">
        {value}
      </Text>
    </View>
  );
}
