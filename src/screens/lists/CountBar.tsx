import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useIsLargeText } from '~/theme/largeTextContext';

import type { Selection } from './useSelection';

/** The band above a list of species. `children` is its action. */
export function CountBar({ count, children }: { count: number; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3 bg-pageBackground px-4">
      <Text variant="labelStrong">{t('common.speciesCount', { count })}</Text>
      {children}
    </View>
  );
}

export function SelectAllButton({ ids, selection }: { ids: number[]; selection: Selection }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  if (ids.length === 0) return null;
  const areAllSelected = ids.every((id) => selection.selectedIds.has(id));
  const action = areAllSelected ? 'selectNone' : 'selectAll';
  return (
    <Button
      variant="text"
      label={t(isLargeText ? `lists.${action}Short` : `lists.${action}`)}
      onPress={() => selection.toggleIds(ids)}
    />
  );
}
