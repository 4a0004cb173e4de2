import { format, parse } from 'date-fns';
import type { DateTimePickerProps } from '~/platform/nativeViews';
import { useColors, useIsDarkTheme } from '~/theme/themeContext';

const INPUT_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, label, value, minimumDate, maximumDate, onChange } = props;
  const { fieldFill, text } = useColors();
  const pattern = INPUT_PATTERNS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      value={format(value, pattern)}
      min={minimumDate && format(minimumDate, pattern)}
      max={maximumDate && format(maximumDate, pattern)}
      onChange={({ target }) => target.value && onChange(parse(target.value, pattern, value))}
      style={{
        minHeight: 44,
        maxWidth: '100%',
        padding: '0 12px',
        borderRadius: 8,
        font: '1rem Inter_500Medium',
        color: text,
        background: fieldFill,
        colorScheme: useIsDarkTheme() ? 'dark' : 'light',
      }}
    />
  );
}
