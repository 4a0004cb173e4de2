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

interface SetupControlsProps {
  setup: SessionSetup;
  onChange: (changes: Partial<SessionSetup>) => void;
}

export function SetupControls({ setup, onChange }: SetupControlsProps) {
  const { t } = useTranslation();
  return (
    <View className="px-4 pb-0.5">
      <SetupRow label={t('trainer.subject')}>
        <View className="flex-row pl-3">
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
  return (
    <View className="flex-row flex-wrap items-center gap-x-1">
      <Text variant="label" color="textMuted" className="min-w-14">
        {label}
      </Text>
      <View className="grow basis-56">{children}</View>
    </View>
  );
}
