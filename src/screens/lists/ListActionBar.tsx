import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import type { IconName } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { useIsLargeText } from '~/theme/largeTextContext';

interface ListActionBarProps {
  secondaryAction: { icon: IconName; label: string; onPress: () => void };
  /** The main button. */
  children: ReactNode;
}

/** Under large text the secondary action shrinks to its icon, so that the bar stays one row high. */
export function ListActionBar({ secondaryAction, children }: ListActionBarProps) {
  return (
    <ActionBar hasDivider>
      {useIsLargeText() ? (
        <View className="rounded-full bg-primarySubtle p-1">
          <IconButton color="primary" {...secondaryAction} />
        </View>
      ) : (
        <Button variant="tonal" className="grow" {...secondaryAction} />
      )}
      {children}
    </ActionBar>
  );
}
