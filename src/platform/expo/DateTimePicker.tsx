import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform, Pressable } from 'react-native';

import { Text } from '~/components/ui/Text';
import { useLanguage } from '~/hooks/useLanguage';
import { formatDateTime } from '~/i18n/formatDateTime';
import { useColors } from '~/theme/themeContext';

import type { DateTimePickerProps } from '../nativeViews';

/** Shows the value, and opens the system's picker when pressed. */
export function DateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? <AndroidPicker {...props} /> : <IosPicker {...props} />;
}

/** Android's picker is a dialog with no inline view, so the value is rendered here. */
function AndroidPicker({ label, onChange, ...pickerProps }: DateTimePickerProps) {
  const formattedValue = formatDateTime(pickerProps.value, pickerProps.mode, useLanguage());
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${formattedValue}`}
      onPress={() =>
        DateTimePickerAndroid.open({
          ...pickerProps,
          onValueChange: (_event, value) => onChange(value),
        })
      }
      className="min-h-11 justify-center rounded-thumbnail bg-fieldFill px-3 active:opacity-70"
    >
      <Text variant="bodyLarge">{formattedValue}</Text>
    </Pressable>
  );
}

function IosPicker({ label, onChange, ...pickerProps }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      display="compact"
      accentColor={useColors().primary}
      accessibilityLabel={label}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
