import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Thumbnail } from '~/components/images/Thumbnail';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { Text } from '~/components/ui/Text';
import { getSpeciesByIds } from '~/domain/catalog';
import type { OwnList } from '~/domain/ownList';
import { useCatalog } from '~/hooks/useContent';
import { useIsLargeText } from '~/theme/largeTextContext';

import { CheckMark } from './CheckMark';

interface OwnListRowProps {
  list: OwnList;
  onPress: () => void;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
}

export function OwnListRow({ list, onPress, isChecked }: OwnListRowProps) {
  const { t } = useTranslation();
  const species = getSpeciesByIds(useCatalog(), list.speciesIds);
  const isLargeText = useIsLargeText();
  const cover = species.length > 0 ? <Thumbnail species={species[0]} /> : <EmptyCover />;
  return (
    <ListRow
      leading={!isLargeText && cover}
      trailing={isChecked === undefined ? undefined : <CheckMark isChecked={isChecked} />}
      isChecked={isChecked}
      onPress={onPress}
    >
      <Text variant="bodyLarge">{list.name}</Text>
      <Text color="textMuted">{t('common.speciesCount', { count: species.length })}</Text>
    </ListRow>
  );
}

function EmptyCover() {
  return (
    <View className="h-14 w-14 items-center justify-center rounded-thumbnail bg-fieldFill">
      <Icon name="bookmark-outline" size={24} color="textMuted" />
    </View>
  );
}
