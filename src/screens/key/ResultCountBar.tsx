import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ResetButton } from './ResetButton';
import { useKeyLayout } from './useKeyLayout';
import { useKeySummary } from './useKeySummary';

export function ResultCountBar() {
  const { t } = useTranslation();
  const push = usePush();
  const { isCompact } = useKeyLayout();
  const isLargeText = useIsLargeText();
  const buttonProps = { label: t('key.showResults'), onPress: () => push('KeyResults', undefined) };
  return (
    <ActionBar hasDivider isAboveTabBar>
      <ResultCount isCompact={isCompact} />
      {!isCompact && <ResetButton />}
      {isLargeText ? <ArrowButton {...buttonProps} /> : <Button {...buttonProps} />}
    </ActionBar>
  );
}

/** A filled button that fits beside the count under large text. */
function ArrowButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-15 w-22 items-center justify-center rounded-full bg-primary active:opacity-70"
    >
      <Icon name="arrow-forward" size={32} color="onPrimary" />
    </Pressable>
  );
}

function ResultCount({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { choices, matchCount, closeCount } = useKeySummary();
  const hasChoices = choices.length > 0;
  const countLabel = t(hasChoices ? 'key.matchCount' : 'common.speciesCount', {
    count: matchCount,
  });
  useAnnouncement(countLabel, { isChangeOnly: true });
  return (
    <View accessible className="max-w-full grow">
      <Text variant={isCompact ? 'labelStrong' : 'title'}>{countLabel}</Text>
      <Text variant={isCompact ? 'micro' : 'caption'} color="textMuted">
        {hasChoices ? t('key.closeCount', { count: closeCount }) : t('key.toChooseFrom')}
      </Text>
    </View>
  );
}
