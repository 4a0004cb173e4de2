import { clsx } from 'clsx';
import { ScrollView, View } from 'react-native';

import { useIsLargeText } from '~/theme/largeTextContext';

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
  const isLargeText = useIsLargeText();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={clsx(
        'grow items-center justify-center gap-2',
        isLargeText ? 'p-4' : 'p-8',
      )}
    >
      {!isLargeText && (
        <View
          className={clsx(
            'mb-2 h-18 w-18 items-center justify-center rounded-full',
            isError ? 'bg-dangerSubtle' : 'bg-primarySubtle',
          )}
        >
          <Icon name={icon} size={32} color={isError ? 'danger' : 'primary'} />
        </View>
      )}
      <Text role="heading" variant="title" className="max-w-full text-center">
        {title}
      </Text>
      {message && (
        <Text color="textMuted" className="max-w-full text-center">
          {message}
        </Text>
      )}
      {action && <Button variant="tonal" className="mt-4 min-w-32" {...action} />}
    </ScrollView>
  );
}
