import type { ContentErrorReason } from '~/services/content/ContentError';
import type { TaskProgress } from '~/services/content/createProgressTracker';
import type { InstalledPack } from '~/services/content/installedPack';

type ContentPhase =
  /** Reading the pack on the device. */
  | 'opening'
  | 'idle'
  /** Asking the server what there is to download. */
  | 'connecting'
  /** A download of known size waits for the user's consent. */
  | 'offered'
  | 'downloading'
  | 'paused'
  | 'failed'
  | 'verifying'
  /** A check found no fault. */
  | 'verified'
  | 'repaired'
  /** An update is complete, and takes effect on `applyUpdate` or on the next launch. */
  | 'staged';

export interface ContentState {
  pack: InstalledPack | null;
  phase: ContentPhase;
  /** The pack on the device cannot be opened, or has missing or damaged files. */
  needsRepair: boolean;
  progress: TaskProgress | null;
  /** The cause of the phase `failed`. */
  failure: ContentErrorReason | 'unexpected';
}

export interface ContentActions {
  /** Opens the pack, or else finds out what has to be downloaded. */
  open(): void;
  /** Counts the files, looks for an update and continues an interrupted download. */
  refresh(): void;
  download(): void;
  pause(): void;
  retry(): void;
  /** Interrupts a download until the next `refresh`. */
  suspend(): void;
  /** Aborts the running task. */
  dispose(): void;
  checkContent(): void;
  cancelCheck(): void;
  /** Restarts the screens on the staged pack. */
  applyUpdate(): void;
}

export const INITIAL_CONTENT_STATE: ContentState = {
  pack: null,
  phase: 'opening',
  needsRepair: false,
  progress: null,
  failure: 'unexpected',
};

export function getDownloadKind({ pack, needsRepair }: ContentState) {
  if (needsRepair) return 'repair';
  return pack ? 'update' : 'install';
}

export function getRemainingBytes({ progress }: ContentState): number {
  return progress ? progress.total - progress.done : 0;
}

/** Returns what waits for the user on the content screen, if anything. */
export function getPendingAction({ phase, needsRepair }: ContentState) {
  if (phase === 'staged') return 'staged';
  if (needsRepair) return ['offered', 'paused', 'failed'].includes(phase) ? 'repair' : null;
  return phase === 'offered' || phase === 'paused' ? 'update' : null;
}
