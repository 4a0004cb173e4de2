import { create } from 'zustand';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends Confirmation {
  resolve: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ pending: PendingConfirmation | null }>(() => ({
  pending: null,
}));

/** Shows a confirmation sheet and resolves with the user's answer. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}

export function answerConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}
