import NativeDateTimePicker from '@react-native-community/datetimepicker';

import type { DateTimePickerProps } from '../nativeViews';

export function DateTimePicker({ label, onChange, ...props }: DateTimePickerProps) {
  return (
    <NativeDateTimePicker
      {...props}
      accessibilityLabel={label}
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}
