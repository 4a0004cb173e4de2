import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { QueryView } from '~/components/ui/QueryView';
import { BottomInset, Screen } from '~/components/ui/Screen';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { StatusMessage } from '~/components/ui/StatusMessage';
import { Text } from '~/components/ui/Text';
import { type ImageCredits, readImageCredits } from '~/db/content/imageCredits';
import { useContentQuery } from '~/hooks/useContent';

import { ImageCreditRow } from './credits/ImageCreditRow';

const LICENSES_URL = 'https://creativecommons.org/licenses/';

export function ImageCreditsScreen() {
  const { t } = useTranslation();
  const creditsQuery = useContentQuery(['imageCredits'], readImageCredits);
  return (
    <Screen>
      <NavigationBar title={t('more.credits.title')} />
      <QueryView query={creditsQuery}>
        {(credits) =>
          credits.libraryImages.length === 0 ? (
            <StatusMessage
              icon="brush-outline"
              title={t('more.credits.drawings')}
              message={t('more.credits.drawingsNote')}
            />
          ) : (
            <FlashList
              data={credits.libraryImages}
              keyExtractor={({ id }) => String(id)}
              renderItem={({ item }) => <ImageCreditRow image={item} />}
              ListHeaderComponent={<CreditsHeader {...credits} />}
              ListFooterComponent={BottomInset}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function CreditsHeader({ libraryImages, drawingCount }: ImageCredits) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader
        title={t('more.credits.drawings')}
        trailing={t('more.credits.imageCount', { count: drawingCount })}
      />
      <Text color="textSecondary" className="px-4 pb-4">
        {t('more.credits.drawingsNote')}
      </Text>
      <SectionGap />
      <SectionHeader
        title={t('more.credits.library')}
        trailing={t('more.credits.imageCount', { count: libraryImages.length })}
      />
      <View className="items-start px-4">
        <Text color="textSecondary">{t('more.credits.libraryNote')}</Text>
        <Button
          variant="text"
          trailingIcon="open-outline"
          label={t('more.credits.licenses')}
          onPress={() => void Linking.openURL(LICENSES_URL)}
        />
      </View>
    </>
  );
}
