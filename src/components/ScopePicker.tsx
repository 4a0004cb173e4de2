import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getSpeciesByIds, LEVEL_CODES } from '~/domain/catalog';
import { isSwissLevel } from '~/domain/levels';
import { formatScopeKey, type Scope } from '~/domain/trainer/scope';
import { useCatalog } from '~/hooks/useContent';
import { useLevelTitle } from '~/hooks/useLevelTitle';
import { useOwnLists } from '~/hooks/useOwnLists';

import { Select, SelectLink, type SelectOption } from './ui/Select';

interface ScopePickerProps {
  scope: Scope;
  onChange: (scope: Scope) => void;
  align?: 'start' | 'end';
  /** Replaces the default trigger. */
  renderTrigger?: (title: string) => ReactNode;
}

interface ScopeChoice extends SelectOption<string> {
  scope: Scope;
  title: string;
}

/** Offers the levels, the pools and the user's own lists. */
export function ScopePicker({ scope, onChange, align, renderTrigger }: ScopePickerProps) {
  const { t } = useTranslation();
  const choices = useScopeChoices();
  const findChoice = (scopeKey: string) => choices.find(({ value }) => value === scopeKey);
  const title = findChoice(formatScopeKey(scope))?.title ?? t('common.scope.choose');
  return (
    <Select
      label={t('common.scope.choose')}
      options={choices}
      value={formatScopeKey(scope)}
      onChange={(scopeKey) => onChange(findChoice(scopeKey)!.scope)}
      align={align}
    >
      {renderTrigger ? renderTrigger(title) : <SelectLink label={title} />}
    </Select>
  );
}

function useScopeChoices(): ScopeChoice[] {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const getLevelTitle = useLevelTitle();
  const lists = useOwnLists().data ?? [];

  const levelChoices = LEVEL_CODES.map((level) => {
    const title = getLevelTitle(level);
    const isSwiss = isSwissLevel(level);
    return {
      scope: { kind: 'level', level } as const,
      title,
      label: isSwiss ? `${t(`common.levels.${level}`)} · ${title}` : title,
      detail: isSwiss ? undefined : String(catalog.levels[level].speciesCount),
      group: t(isSwiss ? 'common.scope.swissLevels' : 'common.scope.germanPools'),
    };
  });
  const listChoices = lists.map((list) => ({
    scope: { kind: 'list', listId: list.id } as const,
    title: list.name,
    label: list.name,
    detail: String(getSpeciesByIds(catalog, list.speciesIds).length),
    group: t('common.scope.ownLists'),
  }));
  return [...levelChoices, ...listChoices].map((choice) => ({
    ...choice,
    value: formatScopeKey(choice.scope),
  }));
}
