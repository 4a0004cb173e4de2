import type { UseQueryResult } from '@tanstack/react-query';

import { readGlossary } from '~/db/content/glossary';
import type { Glossary } from '~/domain/glossary';

import { useContentQuery } from './useContent';

export function useGlossary(): UseQueryResult<Glossary> {
  return useContentQuery(['glossary'], readGlossary);
}
