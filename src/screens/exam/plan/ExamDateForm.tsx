import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ActionBar } from '~/components/ui/ActionBar';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Divider } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { addDays, type LocalDate } from '~/domain/localDate';
import { useToday } from '~/hooks/useToday';
import { useIsLargeText } from '~/theme/largeTextContext';

import { ExamDateRow } from './ExamDateRow';

const SUGGESTED_DAYS_AHEAD = 84;

export function ExamDateForm({ onSave }: { onSave: (date: LocalDate) => void }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const [date, setDate] = useState(addDays(useToday(), SUGGESTED_DAYS_AHEAD));
  // Under large text it follows the date, which it would otherwise push off the screen.
  const intro = (
    <Text color="textMuted" className="text-center">
      {t('exam.plan.intro')}
    </Text>
  );
  return (
    <>
      <ScrollView>
        <View className={clsx('items-center gap-2', isLargeText ? 'px-4 py-3' : 'px-6 py-8')}>
          {!isLargeText && (
            <View className="mb-2 h-18 w-18 items-center justify-center rounded-full bg-primarySubtle">
              <Icon name="calendar-outline" size={32} color="primary" />
            </View>
          )}
          <Text role="heading" variant="title" className="text-center">
            {t('exam.plan.introTitle')}
          </Text>
          {!isLargeText && intro}
        </View>
        <Divider />
        <ExamDateRow date={date} onChange={setDate} />
        <Divider />
        {isLargeText && <View className="p-4">{intro}</View>}
      </ScrollView>
      <ActionBar>
        <Button className="grow" label={t('exam.plan.saveDate')} onPress={() => onSave(date)} />
      </ActionBar>
    </>
  );
}
