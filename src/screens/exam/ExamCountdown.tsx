import type { Scope } from '~/domain/trainer/scope';

export function ExamCountdown(_props: { scope: Scope }) {
  return null;
}
