import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';
import { RECORD_KINDS, type RecordCounts } from '~/db/user/recordCounts';
import { useLanguage } from '~/hooks/useLanguage';

interface RecordCountRowsProps {
  counts: RecordCounts;
  /** Shown for comparison beside each count that differs. */
  currentCounts?: RecordCounts;
}

export function RecordCountRows({ counts, currentCounts = counts }: RecordCountRowsProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  return RECORD_KINDS.map((kind) => (
    <View
      key={kind}
      accessible
      className="ml-4 min-h-11 flex-row flex-wrap items-center gap-x-3 border-b border-divider py-2.5 pr-4"
    >
      <Text variant="paragraph" className="max-w-full grow">
        {t(`more.backup.records.${kind}`)}
      </Text>
      <View className="max-w-full flex-row flex-wrap items-center gap-x-2">
        {currentCounts[kind] !== counts[kind] && (
          <>
            <Text color="textMuted">
              {t('more.backup.currentCount', {
                value: currentCounts[kind].toLocaleString(language),
              })}
            </Text>
            <Icon name="arrow-forward" size={16} color="textMuted" />
          </>
        )}
        <Text variant="headline">{counts[kind].toLocaleString(language)}</Text>
      </View>
    </View>
  ));
}
