import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { assertImportSize, ImportError, type ImportErrorCode } from '~/domain/lists/importLimits';
import type { MatchedRow } from '~/domain/lists/importPreview';
import { getListNameFromFileName } from '~/domain/lists/listCsv';
import { useAdapters } from '~/hooks/useAdapters';
import { useCatalog } from '~/hooks/useContent';
import { previewImport } from '~/services/lists/previewImport';
import { runInSlices } from '~/services/runInSlices';

export interface ImportFailure {
  source: 'file' | 'text';
  code: ImportErrorCode | 'unreadableFile';
}

export type ImportState =
  | { stage: 'source'; failure?: ImportFailure }
  | { stage: 'checking'; fraction: number }
  | { stage: 'preview'; rows: MatchedRow[]; suggestedName: string };

/** Takes an import from its source to the preview. Nothing is stored. */
export function useListImport() {
  const { fileExchange } = useAdapters();
  const catalog = useCatalog();
  const [state, setState] = useState<ImportState>({ stage: 'source' });
  // Non-null while the picker is open or a check runs.
  const activeController = useRef<AbortController | null>(null);
  useEffect(() => () => activeController.current?.abort(), []);

  async function runImport(
    source: ImportFailure['source'],
    task: (signal: AbortSignal) => Promise<void>,
  ) {
    if (activeController.current) return;
    const controller = new AbortController();
    activeController.current = controller;
    Keyboard.dismiss();
    try {
      await task(controller.signal);
    } catch (error) {
      const code = error instanceof ImportError ? error.code : 'unreadableFile';
      if (!controller.signal.aborted) setState({ stage: 'source', failure: { source, code } });
    }
    if (activeController.current === controller) activeController.current = null;
  }

  async function checkInput(input: string | Uint8Array, name: string, signal: AbortSignal) {
    const rows = await runInSlices(previewImport(input, catalog), signal, (fraction) =>
      setState({ stage: 'checking', fraction }),
    );
    setState({ stage: 'preview', rows, suggestedName: name });
  }

  const importText = (text: string) =>
    runImport('text', (signal) => {
      setState({ stage: 'checking', fraction: 0 });
      return checkInput(text, '', signal);
    });

  const importFile = () =>
    runImport('file', async (signal) => {
      const file = await fileExchange.pickFile();
      if (!file) return;
      assertImportSize(file.sizeBytes);
      setState({ stage: 'checking', fraction: 0 });
      await checkInput(await file.readBytes(), getListNameFromFileName(file.name), signal);
    });

  const resetImport = () => {
    activeController.current?.abort();
    activeController.current = null;
    setState({ stage: 'source' });
  };

  return { state, importText, importFile, resetImport };
}
