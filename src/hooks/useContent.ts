import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Catalog, Language } from '~/domain/catalog';
import type { SqlConnection } from '~/platform/sqlConnection';
import type { InstalledPack } from '~/services/content/installedPack';

import { createRequiredContext } from './createRequiredContext';
import { useLanguage } from './useLanguage';

export const [InstalledPackContext, useInstalledPack] =
  createRequiredContext<InstalledPack>('InstalledPackContext');

export function useCatalog(): Catalog {
  return useInstalledPack().catalog;
}

/** Reads from the content database. The result is cached by `key`, pack and interface language. */
export function useContentQuery<Result>(
  key: QueryKey,
  read: (connection: SqlConnection, language: Language) => Promise<Result>,
): UseQueryResult<Result> {
  const { manifest, database } = useInstalledPack();
  const language = useLanguage();
  return useQuery({
    queryKey: ['content', manifest.sha256, language, ...key],
    queryFn: () => read(database, language),
  });
}
