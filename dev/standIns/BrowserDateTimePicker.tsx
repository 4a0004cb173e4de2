import { format, parse } from 'date-fns';
import { View } from 'react-native';
import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDateTime } from '~/i18n/formatDateTime';
import type { DateTimePickerProps } from '~/platform/nativeViews';
import { useIsDarkTheme } from '~/theme/themeContext';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The input is transparent, because it would format the value in the browser's locale. */
export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, minimumDate, maximumDate, onChange } = props;
  const pattern = INPUT_PATTERNS[mode];
  return (
    <View className="min-h-11 max-w-full justify-center rounded-thumbnail bg-fieldFill">
      <Text aria-hidden variant="bodyLarge" className="px-3">
        {formatDateTime(value, mode, useLanguage())}
      </Text>
      <View className="absolute inset-0">
        <input
          type={mode}
          aria-label={label}
          value={format(value, pattern)}
          min={minimumDate && format(minimumDate, pattern)}
          max={maximumDate && format(maximumDate, pattern)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
          style={{
            flex: 1,
            minHeight: 0,
            width: '100%',
            opacity: 0,
            cursor: 'pointer',
            colorScheme: useIsDarkTheme() ? 'dark' : 'light',
          }}
        />
      </View>
    </View>
  );
}
