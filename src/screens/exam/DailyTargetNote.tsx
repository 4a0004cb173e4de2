import type { Scope } from '~/domain/trainer/scope';

export function DailyTargetNote(_props: { scope: Scope }) {
  return null;
}
