import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import type { Adapters } from '~/platform/adapters';
import { isStorageFullError } from '~/platform/isStorageFullError';
import { ContentError } from '~/services/content/ContentError';
import { fetchManifest } from '~/services/content/contentRequests';
import { createProgressTracker } from '~/services/content/createProgressTracker';
import { type InstalledPack, openInstalledPack } from '~/services/content/installedPack';
import { installPack } from '~/services/content/installPack';
import { countMissingFiles, verifyPackFiles } from '~/services/content/packFiles';
import { DOWNLOAD_MARKER_FILE_NAME } from '~/services/content/packLayout';
import { checkFreeSpace, planDownload } from '~/services/content/planDownload';

import { type ContentActions, type ContentState, INITIAL_CONTENT_STATE } from './contentState';

/** A larger repair waits for consent, because the phone may be on mobile data. */
const MAX_AUTOMATIC_REPAIR_BYTES = 20e6;
const UPDATE_CHECK_INTERVAL_MS = 6 * 3_600_000;

export type ContentStore = StoreApi<ContentState> & ContentActions;
type Task = (signal: AbortSignal) => Promise<void>;

function getFailure(error: unknown): ContentState['failure'] {
  if (error instanceof ContentError) return error.reason;
  return isStorageFullError(error) ? 'storageFull' : 'unexpected';
}

/** `onPackClosed` runs when a repair or an update has closed the pack that was in use. */
export function createContentStore(adapters: Adapters, onPackClosed: () => void): ContentStore {
  const { packStorage, getCurrentTime } = adapters;
  const store = createStore(() => INITIAL_CONTENT_STATE);
  const { getState, setState } = store;
  const mutex = new Mutex();
  let taskController = new AbortController();
  let isDownloadRequested = false;
  let nextUpdateCheckTime = 0;

  /** Aborts the running task, and starts `task` once that has ended. */
  function runTask(state: Partial<ContentState>, task: Task): void {
    taskController.abort();
    taskController = new AbortController();
    const { signal } = taskController;
    setState(state);
    mutex
      .runExclusive(() => (signal.aborted ? undefined : task(signal)))
      .catch((error) => report(signal, { phase: 'failed', failure: getFailure(error) }));
  }

  function report(signal: AbortSignal, state: Partial<ContentState>): void {
    if (!signal.aborted) setState(state);
  }

  function trackProgress(signal: AbortSignal) {
    return createProgressTracker(getCurrentTime, (progress) => report(signal, { progress }));
  }

  async function closePack(pack: InstalledPack): Promise<void> {
    await pack.database.close();
    onPackClosed();
  }

  async function reopenPack(phase: 'idle' | 'repaired'): Promise<void> {
    const previousPack = getState().pack;
    const pack = await openInstalledPack(adapters);
    if (!pack) throw new ContentError('invalidPack', 'The downloaded pack cannot be opened');
    setState({ pack, phase, needsRepair: false, progress: null });
    if (previousPack) await closePack(previousPack);
  }

  const downloadPack: Task = async (signal) => {
    const { pack } = getState();
    isDownloadRequested = true;
    report(signal, { phase: 'downloading' });
    const manifest = await installPack(adapters, {
      installedIndex: pack?.index,
      signal,
      onProgress: trackProgress(signal),
    });
    isDownloadRequested = false;
    // Another version may lack a species that a screen shows, so it waits for `applyUpdate`.
    if (pack && pack.manifest.sha256 !== manifest.sha256) setState({ phase: 'staged' });
    else await reopenPack(pack ? 'repaired' : 'idle');
  };

  /** Continues a requested download, starts a small repair, or offers what the server has. */
  const synchronizePack: Task = async (signal) => {
    if (isDownloadRequested) return downloadPack(signal);
    const { pack, needsRepair, phase } = getState();
    const manifest = await fetchManifest(adapters, signal);
    if (manifest.sha256 === pack?.manifest.sha256 && !needsRepair) {
      return report(signal, { phase: phase === 'verified' ? phase : 'idle' });
    }
    const plan = await planDownload(adapters, manifest, pack?.index, signal);
    if (needsRepair && plan.missingBytes <= MAX_AUTOMATIC_REPAIR_BYTES) return downloadPack(signal);

    const { resumedBytes, missingBytes } = plan;
    const progress = { done: resumedBytes, total: resumedBytes + missingBytes, secondsLeft: null };
    report(signal, { progress });
    if (!pack) await checkFreeSpace(adapters, plan);
    report(signal, { phase: 'offered' });
  };

  /** With an intact pack, being offline is no failure. */
  const synchronizeQuietly: Task = async (signal) => {
    try {
      await synchronizePack(signal);
      nextUpdateCheckTime = getCurrentTime().getTime() + UPDATE_CHECK_INTERVAL_MS;
    } catch (error) {
      const { pack, needsRepair } = getState();
      if (!pack || needsRepair || isDownloadRequested) throw error;
      if (getFailure(error) === 'appOutdated') throw error;
    }
  };

  const openPack: Task = async (signal) => {
    const pack = await openInstalledPack(adapters).catch(() => {
      setState({ needsRepair: true });
      return null;
    });
    isDownloadRequested ||= (await packStorage.readFile(DOWNLOAD_MARKER_FILE_NAME)) !== null;
    if (pack) {
      setState({ pack, phase: 'idle', needsRepair: false, progress: null });
    } else {
      report(signal, { phase: 'connecting' });
      await synchronizePack(signal);
    }
  };

  const refreshPack: Task = async (signal) => {
    const { pack } = getState();
    if (pack && (await countMissingFiles(adapters, pack.index)) > 0)
      setState({ needsRepair: true });
    await synchronizeQuietly(signal);
  };

  const verifyPack: Task = async (signal) => {
    const pack = getState().pack!;
    const faultyCount = await verifyPackFiles(adapters, pack, signal, trackProgress(signal));
    const needsRepair = faultyCount > 0;
    report(signal, { needsRepair, phase: needsRepair ? 'connecting' : 'verified', progress: null });
    await synchronizeQuietly(signal);
  };

  const actions: ContentActions = {
    open: () => runTask({}, openPack),
    refresh: () => {
      const { phase } = getState();
      if (phase === 'paused' && isDownloadRequested) return actions.download();
      if (mutex.isLocked() || phase === 'paused' || phase === 'staged') return;
      const isCheckDue = getCurrentTime().getTime() >= nextUpdateCheckTime;
      if (isCheckDue || phase === 'failed') runTask({}, refreshPack);
    },
    download: () => runTask({ phase: 'downloading' }, downloadPack),
    pause: () => {
      isDownloadRequested = false;
      runTask({ phase: 'paused' }, () => packStorage.deleteFile(DOWNLOAD_MARKER_FILE_NAME));
    },
    retry: () => runTask({ phase: 'connecting' }, getState().pack ? synchronizePack : openPack),
    suspend: () => {
      if (getState().phase !== 'downloading') return;
      taskController.abort();
      setState({ phase: 'paused' });
    },
    dispose: () => taskController.abort(),
    checkContent: () => runTask({ phase: 'verifying', progress: null }, verifyPack),
    cancelCheck: () => runTask({ phase: 'idle', progress: null }, refreshPack),
    applyUpdate: () => {
      const { pack } = getState();
      if (!pack) return;
      runTask({ pack: null, phase: 'opening' }, async (signal) => {
        await closePack(pack);
        await openPack(signal);
        if (getState().pack?.manifest.sha256 === pack.manifest.sha256) {
          throw new ContentError('invalidPack', 'The staged pack cannot be opened');
        }
      });
    },
  };
  return { ...store, ...actions };
}
