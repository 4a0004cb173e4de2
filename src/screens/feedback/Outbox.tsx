import { useTranslation } from 'react-i18next';

import { QueryView } from '~/components/ui/QueryView';
import { SectionHeader } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { readOutbox } from '~/db/user/outbox';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useUserQuery } from '~/hooks/useUserQuery';

import { OutboxRow } from './OutboxRow';
import { OUTBOX_QUERY_KEY } from './useOutboxDispatcher';

export function Outbox() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const outboxQuery = useUserQuery([OUTBOX_QUERY_KEY], readOutbox);
  return (
    <>
      <SectionHeader title={t('feedback.outbox.title')} />
      <QueryView query={outboxQuery}>
        {(entries) =>
          entries.length === 0 ? (
            <Text color="textMuted" className="px-4">
              {t('feedback.outbox.empty')}
            </Text>
          ) : (
            entries.map((entry) => <OutboxRow key={entry.id} entry={entry} isOnline={isOnline} />)
          )
        }
      </QueryView>
    </>
  );
}
