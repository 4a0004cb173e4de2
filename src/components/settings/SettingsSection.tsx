import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SectionGap, SectionHeader } from '../ui/Section';

export function SettingsSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <SectionHeader title={title} />
      {/* The gap covers the divider of the last row. */}
      <View className="-mb-px">{children}</View>
      <SectionGap />
    </>
  );
}
