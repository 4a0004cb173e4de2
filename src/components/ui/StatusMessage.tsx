import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface StatusMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

/** An empty or error state that fills the available space and says what to do next. */
export function StatusMessage({ icon, title, message, action, isError }: StatusMessageProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-8"
    >
      <View
        className={clsx(
          'mb-2 h-18 w-18 items-center justify-center rounded-full',
          isError ? 'bg-dangerSubtle' : 'bg-primarySubtle',
        )}
      >
        <Icon name={icon} size={32} color={isError ? 'danger' : 'primary'} />
      </View>
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="tonal" className="mt-4" {...action} />}
    </ScrollView>
  );
}
