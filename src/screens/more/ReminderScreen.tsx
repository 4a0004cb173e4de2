import { useTranslation } from 'react-i18next';
import { Linking, ScrollView, Switch } from 'react-native';

import { Notice } from '~/components/settings/Notice';
import { SettingsRow } from '~/components/settings/SettingsRow';
import { Button } from '~/components/ui/Button';
import { NavigationBar } from '~/components/ui/NavigationBar';
import { BottomInset, Screen } from '~/components/ui/Screen';
import { Text } from '~/components/ui/Text';
import { useAdapters } from '~/hooks/useAdapters';
import { updateSettings } from '~/stores/settingsStore';
import { useColors } from '~/theme/themeContext';

import { useReminderSwitch } from './reminder/useReminderSwitch';
import { useReminderTime } from './reminder/useReminderTime';

function setReminderTime(time: Date): void {
  updateSettings({
    reminder: { isEnabled: true, hour: time.getHours(), minute: time.getMinutes() },
  });
}

export function ReminderScreen() {
  const { t } = useTranslation();
  const { DateTimePicker } = useAdapters();
  const colors = useColors();
  const time = useReminderTime();
  const { isActive, isBlocked, setReminderEnabled } = useReminderSwitch();
  return (
    <Screen>
      <NavigationBar title={t('more.reminder.title')} />
      <ScrollView contentContainerClassName="pt-2">
        <SettingsRow
          icon="notifications-outline"
          label={t('more.reminder.switch')}
          accessory={
            <Switch
              aria-label={t('more.reminder.switch')}
              value={isActive}
              onValueChange={setReminderEnabled}
              trackColor={{ false: colors.chartNew, true: colors.chartLearning }}
              thumbColor={colors.onOverlay}
            />
          }
        />
        {isActive && (
          <SettingsRow
            icon="time-outline"
            label={t('more.reminder.time')}
            value={
              <DateTimePicker
                mode="time"
                label={t('more.reminder.time')}
                value={time}
                onChange={setReminderTime}
              />
            }
          />
        )}
        {isBlocked && (
          <Notice
            tone="warning"
            title={t('more.reminder.blockedTitle')}
            message={t('more.reminder.blockedMessage')}
          >
            <Button
              variant="text"
              trailingIcon="open-outline"
              label={t('more.reminder.openSettings')}
              onPress={() => void Linking.openSettings()}
            />
          </Notice>
        )}
        <Text color="textMuted" className="px-4 pt-4">
          {t('more.reminder.explanation')}
        </Text>
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
