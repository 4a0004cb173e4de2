import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { addDays, type LocalDate, toLocalDate, toLocalNoon } from '~/domain/localDate';
import { useAdapters } from '~/hooks/useAdapters';
import { useToday } from '~/hooks/useToday';
import { useIsLargeText } from '~/theme/largeTextContext';

const MAX_DAYS_AHEAD = 730;

interface ExamDateRowProps {
  date: LocalDate;
  onChange: (date: LocalDate) => void;
}

export function ExamDateRow({ date, onChange }: ExamDateRowProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  return (
    <View
      className={clsx(
        'min-h-14 gap-x-3 px-4 py-1.5',
        isLargeText ? 'items-start' : 'flex-row items-center justify-between',
      )}
    >
      <Text variant="bodyLarge">{t('exam.plan.date')}</Text>
      <DateTimePicker
        mode="date"
        label={t('exam.plan.date')}
        value={toLocalNoon(date)}
        // iOS would display a value below the minimum as the minimum.
        minimumDate={toLocalNoon(date < today ? date : today)}
        maximumDate={toLocalNoon(addDays(today, MAX_DAYS_AHEAD))}
        onChange={(value) => onChange(toLocalDate(value))}
      />
    </View>
  );
}
