import { clsx } from 'clsx';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '~/components/ui/SegmentedControl';
import { Select, SelectLink } from '~/components/ui/Select';
import { Text } from '~/components/ui/Text';
import {
  SESSION_LENGTHS,
  type SessionSetup,
  SUBJECTS,
  TRAINER_MODES,
} from '~/domain/trainer/sessionSetup';
import { useIsLargeText } from '~/theme/largeTextContext';

interface SetupControlsProps {
  setup: SessionSetup;
  onChange: (changes: Partial<SessionSetup>) => void;
}

export function SetupControls({ setup, onChange }: SetupControlsProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('px-4', isLargeText ? 'gap-2 py-3' : 'pb-0.5')}>
      <SetupRow label={t('trainer.subject')}>
        <View className={clsx('flex-row', !isLargeText && 'pl-3')}>
          <Select
            label={t('trainer.subject')}
            align="start"
            options={SUBJECTS.map((value) => ({ value, label: t(`trainer.subjects.${value}`) }))}
            value={setup.subject}
            onChange={(subject) => onChange({ subject })}
          >
            <SelectLink label={t(`trainer.subjects.${setup.subject}`)} />
          </Select>
        </View>
      </SetupRow>
      <View className="gap-2">
        <SetupRow label={t('trainer.mode')}>
          <SegmentedControl
            label={t('trainer.mode')}
            options={TRAINER_MODES.map((value) => ({ value, label: t(`trainer.modes.${value}`) }))}
            value={setup.mode}
            onChange={(mode) => onChange({ mode })}
          />
        </SetupRow>
        <SetupRow label={t('trainer.length')}>
          <SegmentedControl<number>
            label={t('trainer.length')}
            options={SESSION_LENGTHS.map((value) => ({ value, label: String(value) }))}
            value={setup.length}
            onChange={(length) => onChange({ length })}
          />
        </SetupRow>
      </View>
    </View>
  );
}

function SetupRow({ label, children }: PropsWithChildren<{ label: string }>) {
  const isLargeText = useIsLargeText();
  return (
    <View className={clsx('gap-1', !isLargeText && 'flex-row items-center')}>
      <Text variant="label" color="textMuted" className="min-w-14">
        {label}
      </Text>
      <View className={isLargeText ? undefined : 'flex-1'}>{children}</View>
    </View>
  );
}
