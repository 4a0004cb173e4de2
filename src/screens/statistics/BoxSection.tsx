import { useTranslation } from 'react-i18next';

import { ColumnChart } from '~/components/charts/ColumnChart';
import { SectionGap, SectionHeader } from '~/components/ui/Section';
import { type Box, BOXES, FIRST_LEARNED_BOX, REVIEW_INTERVAL_DAYS } from '~/domain/trainer/leitner';
import type { ColorToken } from '~/theme/colors';

function getBoxColor(box: Box): ColorToken {
  if (box === 0) return 'chartNew';
  return box < FIRST_LEARNED_BOX ? 'chartLearning' : 'primary';
}

export function BoxSection({ boxCounts }: { boxCounts: number[] }) {
  const { t } = useTranslation();
  const columns = BOXES.map((box) => ({
    value: boxCounts[box],
    color: getBoxColor(box),
    label: t('statistics.boxes.name', { box }),
    sublabel:
      box === 0
        ? t('statistics.boxes.new')
        : t('statistics.boxes.interval', { count: REVIEW_INTERVAL_DAYS[box] }),
    description: t('statistics.boxes.description', { box, count: boxCounts[box] }),
  }));
  return (
    <>
      <SectionGap />
      <SectionHeader title={t('statistics.boxes.title')} trailing={t('statistics.boxes.remark')} />
      <ColumnChart columns={columns} barHeight={92} />
    </>
  );
}
