import { useTranslation } from 'react-i18next';

import type { SpeciesImage } from '~/domain/portraits';
import { useLanguage } from '~/hooks/useLanguage';

import { formatCredit } from './formatCredit';
import { Text } from '../ui/Text';

interface ImageCaptionProps {
  image: SpeciesImage;
  /** Omits the caption, which can name the species, and shows only the credit. */
  isAnonymous?: boolean;
  isOverlay?: boolean;
}

export function ImageCaption({ image, isAnonymous, isOverlay }: ImageCaptionProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  // The caption of a drawing already says that it is schematic.
  const hasCredit = isAnonymous || image.kind !== 'drawing';
  return (
    <>
      {!isAnonymous && (
        <Text variant="captionStrong" color={isOverlay ? 'onOverlay' : 'textSecondary'}>
          {image.caption[language]}
        </Text>
      )}
      {hasCredit && (
        <Text variant="micro" color={isOverlay ? 'onOverlay' : 'textMuted'}>
          {formatCredit(image, t)}
        </Text>
      )}
    </>
  );
}
