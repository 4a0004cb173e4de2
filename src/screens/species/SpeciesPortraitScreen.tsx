import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ImageCaption } from '~/components/images/ImageCaption';
import { PhotoGallery } from '~/components/images/PhotoGallery';
import {
  getBackdrop,
  PortraitHeader,
  PortraitHeaderInset,
  usePictureScroll,
} from '~/components/PortraitHeader';
import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { FormScrollView } from '~/components/ui/FormScrollView';
import { IconButton } from '~/components/ui/IconButton';
import { QueryView } from '~/components/ui/QueryView';
import { Screen } from '~/components/ui/Screen';
import { SectionGap } from '~/components/ui/Section';
import { getCommonName } from '~/domain/commonName';
import { useCatalog } from '~/hooks/useContent';
import { useNamePreference } from '~/hooks/useNamePreference';
import { useSpeciesImages, useSpeciesPortrait } from '~/hooks/usePortraits';
import { type ScreenProps, usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { AddToListSheet } from '../lists/AddToListSheet';
import { BoxIndicator } from './portrait/BoxIndicator';
import { LookalikeList } from './portrait/LookalikeList';
import { NoteField } from './portrait/NoteField';
import { SpeciesDescription } from './portrait/SpeciesDescription';
import { SpeciesTitle } from './portrait/SpeciesTitle';

const GALLERY_HEIGHT_FRACTION = 0.44;

export function SpeciesPortraitScreen({ route }: ScreenProps<'SpeciesPortrait'>) {
  const { speciesId } = route.params;
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const push = usePush();
  const { top } = useSafeAreaInsets();
  const species = useCatalog().speciesById.get(speciesId)!;
  const imagesQuery = useSpeciesImages(speciesId);
  const portraitQuery = useSpeciesPortrait(speciesId);
  const noteField = useRef<TextInput>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const galleryHeight = Math.round(useWindowDimensions().height * GALLERY_HEIGHT_FRACTION);
  const { isPastPicture, onScroll } = usePictureScroll(galleryHeight);
  const currentImage = imagesQuery.data?.[pageIndex];
  const backdrop = getBackdrop(currentImage && [currentImage], isPastPicture);

  return (
    <Screen isFullBleed>
      <PortraitHeader
        title={getCommonName(species, useNamePreference())}
        backdrop={backdrop}
        trailing={
          <IconButton
            icon="create-outline"
            label={t('species.note.edit')}
            isOverlay={backdrop !== 'content'}
            onPress={() => noteField.current?.focus()}
          />
        }
      />
      <FormScrollView onScroll={onScroll} footer={<PortraitActions speciesId={speciesId} />}>
        <View style={{ minHeight: galleryHeight }}>
          {!imagesQuery.data && <PortraitHeaderInset />}
          <QueryView query={imagesQuery}>
            {(images) => (
              <PhotoGallery
                images={images}
                height={galleryHeight}
                topInset={top}
                onPageChange={setPageIndex}
              />
            )}
          </QueryView>
        </View>
        {isLargeText && currentImage && (
          <View className="bg-pageBackground px-4 py-2">
            <ImageCaption image={currentImage} />
          </View>
        )}
        <SpeciesTitle species={species} />
        {isLargeText && (
          <View className="border-t border-divider px-4 py-3">
            <BoxIndicator speciesId={speciesId} />
          </View>
        )}
        <QueryView query={portraitQuery}>
          {(portrait) => <SpeciesDescription species={species} portrait={portrait} />}
        </QueryView>
        <SectionGap />
        <LookalikeList speciesId={speciesId} />
        <SectionGap />
        <NoteField ref={noteField} speciesId={speciesId} />
        <Button
          variant="text"
          icon="flag-outline"
          className="mx-4 mt-3 self-center"
          label={t('species.reportError')}
          onPress={() => push('Feedback', { speciesId })}
        />
      </FormScrollView>
    </Screen>
  );
}

function PortraitActions({ speciesId }: { speciesId: number }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <ActionBar hasDivider>
      {!isLargeText && (
        <View className="shrink grow-[9] basis-36">
          <BoxIndicator speciesId={speciesId} />
        </View>
      )}
      <Button
        className="grow"
        icon="bookmark-outline"
        label={t('species.addToList')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AddToListSheet speciesIds={[speciesId]} onClose={() => setIsSheetOpen(false)} />
      )}
    </ActionBar>
  );
}
