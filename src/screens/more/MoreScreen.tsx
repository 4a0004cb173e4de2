import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { LinkRow } from '~/components/settings/LinkRow';
import { SettingsSection } from '~/components/settings/SettingsSection';
import { LargeTitleBar } from '~/components/ui/NavigationBar';
import { Screen } from '~/components/ui/Screen';
import { readOutbox } from '~/db/user/outbox';
import { useAdapters } from '~/hooks/useAdapters';
import { useLanguage } from '~/hooks/useLanguage';
import { useOwnLists } from '~/hooks/useOwnLists';
import { useUserQuery } from '~/hooks/useUserQuery';
import { formatDateTime } from '~/i18n/formatDateTime';
import { usePush } from '~/navigation/routes';

import { PreferenceSections } from './PreferenceSections';
import { useReminderSwitch } from './reminder/useReminderSwitch';
import { useReminderTime } from './reminder/useReminderTime';
import { ResetProgressRow } from './ResetProgressRow';
import { ContentRowDetail } from '../contentInstall/ContentRowDetail';
import { OUTBOX_QUERY_KEY } from '../feedback/useOutboxDispatcher';

export function MoreScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <LargeTitleBar title={t('common.tabs.more')} />
      <ScrollView>
        <LearningSection />
        <PreferenceSections />
        <DataSection />
        <InformationSection />
      </ScrollView>
    </Screen>
  );
}

function LearningSection() {
  const { t } = useTranslation();
  const push = usePush();
  const listCount = useOwnLists().data?.length;
  const { isActive } = useReminderSwitch();
  const reminderTime = formatDateTime(useReminderTime(), 'time', useLanguage());
  return (
    <SettingsSection title={t('more.sections.learning')}>
      <LinkRow
        icon="bookmarks-outline"
        label={t('more.ownLists')}
        value={listCount ? String(listCount) : undefined}
        onPress={() => push('OwnLists', undefined)}
      />
      <LinkRow
        icon="book-outline"
        label={t('more.glossary')}
        onPress={() => push('Glossary', undefined)}
      />
      <LinkRow
        icon="notifications-outline"
        label={t('more.reminder.title')}
        value={isActive ? reminderTime : t('more.reminder.off')}
        onPress={() => push('Reminder', undefined)}
      />
    </SettingsSection>
  );
}

function DataSection() {
  const { t } = useTranslation();
  const push = usePush();
  return (
    <SettingsSection title={t('more.sections.data')}>
      <LinkRow
        icon="cloud-download-outline"
        label={t('more.contentStorage')}
        value={<ContentRowDetail />}
        onPress={() => push('ContentStorage', undefined)}
      />
      <LinkRow
        icon="archive-outline"
        label={t('more.backup.title')}
        onPress={() => push('Backup', undefined)}
      />
      <ResetProgressRow />
    </SettingsSection>
  );
}

function InformationSection() {
  const { t } = useTranslation();
  const push = usePush();
  const { appVersion } = useAdapters();
  const { data: outbox = [] } = useUserQuery([OUTBOX_QUERY_KEY], readOutbox);
  const unsentCount = outbox.filter(({ status }) => status !== 'sent').length;
  return (
    <SettingsSection title={t('more.sections.information')}>
      <LinkRow
        icon="chatbubble-outline"
        label={t('feedback.title')}
        value={unsentCount > 0 ? t('more.unsentCount', { count: unsentCount }) : undefined}
        onPress={() => push('Feedback', {})}
      />
      <LinkRow
        icon="images-outline"
        label={t('more.credits.title')}
        onPress={() => push('ImageCredits', undefined)}
      />
      <LinkRow
        icon="library-outline"
        label={t('more.sources.title')}
        onPress={() => push('DataSources', undefined)}
      />
      <LinkRow
        icon="information-circle-outline"
        label={t('more.about.title')}
        value={appVersion}
        onPress={() => push('About', undefined)}
      />
    </SettingsSection>
  );
}
