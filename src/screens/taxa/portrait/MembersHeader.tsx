import { useTranslation } from 'react-i18next';

import { SectionHeader } from '~/components/ui/Section';
import { Select, SelectLink, type SelectOption } from '~/components/ui/Select';
import type { LevelCode, Species, Taxon } from '~/domain/catalog';
import { isInLevel } from '~/domain/search/listResults';
import { useLevelTitle } from '~/hooks/useLevelTitle';

interface MembersHeaderProps {
  taxon: Taxon;
  members: Species[];
  level: LevelCode | null;
  onLevelChange: (level: LevelCode | null) => void;
}

/** Offers only the levels in which the taxon has members, so the list is never empty. */
export function MembersHeader({ taxon, members, level, onLevelChange }: MembersHeaderProps) {
  const { t } = useTranslation();
  const getLevelTitle = useLevelTitle();
  const getLabel = (option: LevelCode | null) =>
    option ? getLevelTitle(option) : t('taxa.allLevels');
  const countMembers = (option: LevelCode | null) =>
    members.filter((species) => isInLevel(species, option)).length;
  const options: SelectOption<LevelCode | 'all'>[] = [null, ...taxon.levels].map((option) => ({
    value: option ?? 'all',
    label: getLabel(option),
    detail: String(countMembers(option)),
  }));
  const counts = { count: countMembers(level), totalCount: members.length };
  return (
    <SectionHeader
      title={t(level ? 'taxa.filteredMembers' : 'taxa.members', counts)}
      trailing={
        <Select
          label={t('species.levelFilter')}
          options={options}
          value={level ?? 'all'}
          onChange={(value) => onLevelChange(value === 'all' ? null : value)}
        >
          <SelectLink label={getLabel(level)} />
        </Select>
      }
    />
  );
}
