import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ScopePicker } from '~/components/ScopePicker';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import type { ProgressSummary } from '~/domain/trainer/progressSummary';
import type { Scope } from '~/domain/trainer/scope';
import { useCatalog } from '~/hooks/useContent';
import { usePush } from '~/navigation/routes';
import { useIsLargeText } from '~/theme/largeTextContext';

interface ScopeProgressProps {
  scope: Scope;
  summary: ProgressSummary;
  onChangeScope: (scope: Scope) => void;
}

const SEGMENTS = [
  { countKey: 'learnedCount', className: 'bg-primary' },
  { countKey: 'learningCount', className: 'bg-chartLearning' },
  { countKey: 'newCount', className: 'bg-progressTrack' },
] as const;

export function ScopeProgress({ scope, summary, onChangeScope }: ScopeProgressProps) {
  const { t } = useTranslation();
  const push = usePush();
  const { levels } = useCatalog();
  const { totalCount, learnedCount } = summary;
  return (
    <View className="gap-2 px-4 pb-3 pt-1.5">
      <View className="-mb-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <ScopePicker
          scope={scope}
          onChange={onChangeScope}
          align="start"
          renderTrigger={(title) => <ScopeTitle title={title} />}
        />
        {totalCount > 0 && (
          <Text variant="label" color="textSecondary">
            {t('trainer.learnedPercent', { value: Math.floor((learnedCount / totalCount) * 100) })}
          </Text>
        )}
      </View>
      {totalCount > 0 ? (
        <StackedBar summary={summary} />
      ) : (
        <Text color="textMuted">{t('trainer.emptyScope')}</Text>
      )}
      {totalCount === 0 && scope.kind === 'list' && (
        <Button
          variant="text"
          icon="add"
          className="-my-2 self-start"
          label={t('trainer.addSpecies')}
          onPress={() => push('AddSpecies', { listId: scope.listId })}
        />
      )}
      {scope.kind === 'level' && levels[scope.level].isApproximate && (
        <Text variant="caption" color="textMuted">
          {t('trainer.approximatePool')}
        </Text>
      )}
    </View>
  );
}

function ScopeTitle({ title }: { title: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="title" className="shrink">
        {title}
      </Text>
      <View className="h-6 w-6 items-center justify-center rounded-full bg-primarySubtle">
        <Icon name="chevron-down" size={15} color="primary" />
      </View>
    </View>
  );
}

function StackedBar({ summary }: { summary: ProgressSummary }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <>
      <View aria-hidden className="h-2 flex-row gap-0.5 overflow-hidden rounded-full">
        {SEGMENTS.filter(({ countKey }) => summary[countKey] > 0).map(({ countKey, className }) => (
          <View key={countKey} className={className} style={{ flex: summary[countKey] }} />
        ))}
      </View>
      <View className={isLargeText ? undefined : 'flex-row flex-wrap gap-x-4'}>
        {SEGMENTS.map(({ countKey, className }) => (
          <View key={countKey} className="max-w-full flex-row items-center gap-1.5">
            <View className={clsx('h-2 w-2 rounded-full', className)} />
            <Text variant="caption" color="textMuted" className="shrink">
              {t(`trainer.${countKey}`, { count: summary[countKey] })}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}
