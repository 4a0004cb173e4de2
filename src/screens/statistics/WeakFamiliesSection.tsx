import { useTranslation } from 'react-i18next';

import { ProgressRing } from '~/components/charts/ProgressRing';
import { TaxonNames } from '~/components/TaxonNames';
import { Icon } from '~/components/ui/Icon';
import { ListRow } from '~/components/ui/ListRow';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import type { WeakFamily } from '~/domain/statistics/weakSpots';
import { useStartSession } from '~/hooks/useStartSession';
import { useIsLargeText } from '~/theme/largeTextContext';

export function WeakFamiliesSection({ families }: { families: WeakFamily[] }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const startSession = useStartSession();
  if (families.length === 0) return null;
  return (
    <>
      <SectionGap />
      <SectionHeader
        title={t('statistics.families.title')}
        trailing={t('statistics.families.remark')}
      />
      {families.map(({ family, members, answerCount, correctCount }) => (
        <ListRow
          key={family.id}
          leading={
            !isLargeText && (
              <ProgressRing size={48} color="warning" fraction={correctCount / answerCount} />
            )
          }
          trailing={<Icon name="play-circle" size={28} color="primary" />}
          onPress={() =>
            startSession({ scope: { kind: 'species', speciesIds: members.map(({ id }) => id) } })
          }
        >
          <TaxonNames taxon={family} />
          <Text variant="caption" color="textMuted">
            {t('statistics.families.tally', { correctCount, answerCount })}
          </Text>
        </ListRow>
      ))}
    </>
  );
}
