import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { readProgress } from '~/db/user/progress';
import { countDaysBetween } from '~/domain/localDate';
import { BOXES, isDue, type Progress } from '~/domain/trainer/leitner';
import { useToday } from '~/hooks/useToday';
import { useUserQuery } from '~/hooks/useUserQuery';

/** The species' trainer box, last result and due date. */
export function BoxIndicator({ speciesId }: { speciesId: number }) {
  const { t } = useTranslation();
  const { data: progress } = useUserQuery(
    ['progressOfSpecies', speciesId],
    async (connection) => (await readProgress(connection, 'species', speciesId)) ?? null,
  );
  if (progress === undefined) return null;
  const box = progress?.box ?? 0;
  return (
    <View accessible>
      <View className="flex-row items-center gap-1">
        <Text variant="labelStrong" className="pr-1">
          {t('species.progress.box', { box })}
        </Text>
        {BOXES.slice(1).map((step) => (
          <View
            key={step}
            className={clsx(
              'h-1.5 w-4 rounded-full',
              step <= box ? 'bg-primary' : 'bg-progressTrack',
            )}
          />
        ))}
      </View>
      {progress ? (
        <LastResult progress={progress} />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('species.progress.notAsked')}
        </Text>
      )}
    </View>
  );
}

function LastResult({ progress }: { progress: Progress }) {
  const { t } = useTranslation();
  const today = useToday();
  const isRight = progress.lastResult === 'right';
  const dueLabel = isDue(progress, today)
    ? t('species.progress.dueToday')
    : t('species.progress.dueIn', { count: countDaysBetween(today, progress.dueAt) });
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        name={isRight ? 'checkmark-circle' : 'close-circle'}
        size={14}
        color={isRight ? 'primary' : 'danger'}
      />
      <Text variant="caption" color="textMuted" className="shrink">
        {`${t(`species.progress.${progress.lastResult}`)} · ${dueLabel}`}
      </Text>
    </View>
  );
}
