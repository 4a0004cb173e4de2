import type { UseQueryResult } from '@tanstack/react-query';

import { readGlossary } from '~/db/content/glossary';
import { buildGlossarySearchIndex, type Glossary, type GlossaryEntry } from '~/domain/glossary';
import type { SearchIndex } from '~/domain/search/searchIndex';
import { runInSlices } from '~/services/runInSlices';

import { useContentQuery } from './useContent';

export function useGlossary(): UseQueryResult<Glossary> {
  return useContentQuery(['glossary'], readGlossary);
}

export function useGlossarySearchIndex(): UseQueryResult<SearchIndex<GlossaryEntry>> {
  return useContentQuery(['glossarySearchIndex'], async (connection, language) =>
    runInSlices(buildGlossarySearchIndex(await readGlossary(connection, language))),
  );
}
