import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { usePush } from '~/navigation/routes';

import { ResetButton } from './ResetButton';
import { useKeyLayout } from './useKeyLayout';
import { useKeySummary } from './useKeySummary';

export function ResultCountBar() {
  const { t } = useTranslation();
  const push = usePush();
  const { isCompact } = useKeyLayout();
  return (
    <ActionBar hasDivider isAboveTabBar>
      <ResultCount isCompact={isCompact} />
      {!isCompact && <ResetButton />}
      <Button
        label={t('key.showResults')}
        className={clsx(isCompact && 'grow')}
        onPress={() => push('KeyResults', undefined)}
      />
    </ActionBar>
  );
}

function ResultCount({ isCompact }: { isCompact: boolean }) {
  const { t } = useTranslation();
  const { hasChoices, matchCount, closeCount } = useKeySummary((summary) => ({
    hasChoices: summary.choices.length > 0,
    matchCount: summary.matchCount,
    closeCount: summary.closeCount,
  }));
  const countLabel = t(hasChoices ? 'key.matchCount' : 'common.speciesCount', {
    count: matchCount,
  });
  useAnnouncement(countLabel, { isChangeOnly: true });
  return (
    <View
      accessible
      className={clsx('max-w-full grow', isCompact && 'flex-row flex-wrap items-baseline gap-x-2')}
    >
      <Text variant={isCompact ? 'labelStrong' : 'title'}>{countLabel}</Text>
      <Text variant={isCompact ? 'micro' : 'caption'} color="textMuted">
        {hasChoices ? t('key.closeCount', { count: closeCount }) : t('key.toChooseFrom')}
      </Text>
    </View>
  );
}
