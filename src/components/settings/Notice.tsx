import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '~/hooks/useAnnouncement';
import { useIsLargeText } from '~/theme/largeTextContext';

import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const TONES = {
  warning: { className: 'bg-warningSubtle', icon: 'warning' },
  danger: { className: 'bg-dangerSubtle', icon: 'alert-circle' },
} as const;

interface NoticeProps {
  tone: keyof typeof TONES;
  title: string;
  message: string;
  /** A text button. */
  children?: ReactNode;
}

/** A full-width band that says what is wrong and what to do about it. */
export function Notice({ tone, title, message, children }: NoticeProps) {
  const { className, icon } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(`${title}. ${message}`);
  return (
    <View role="alert" className={clsx('flex-row gap-3 px-4 py-3', className)}>
      {!isLargeText && <Icon name={icon} color={tone} />}
      <View className="flex-1 items-start gap-0.5">
        <Text variant="labelStrong" color={tone} className="max-w-full">
          {title}
        </Text>
        <Text color="textSecondary" className="max-w-full">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
