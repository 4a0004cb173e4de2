import type { taxa as english } from '../en/taxa';

export const taxa: typeof english = {
  title: 'Familien & Gattungen',
  rank: 'Familien oder Gattungen zeigen',
  plural: { family: 'Familien', genus: 'Gattungen' },
  count: {
    family_one: '{{count}} Familie',
    family_other: '{{count}} Familien',
    genus_one: '{{count}} Gattung',
    genus_other: '{{count}} Gattungen',
  },
  search: { family: 'Familien suchen', genus: 'Gattungen suchen' },
  noMatch: { family: 'Keine Familie passt.', genus: 'Keine Gattung passt.' },
  noMatchMessage: 'Prüfe die Schreibweise oder versuche ein kürzeres Wort.',
  features: 'Typische Merkmale',
  genera: 'Gattungen · {{count}}',
  members: 'Arten · {{count}}',
  filteredMembers: 'Arten · {{count}} von {{totalCount}}',
  allLevels: 'Alle Stufen',
  enlarge: 'Bild von {{name}} vergrößern',
  train: { family: 'Familie üben', genus: 'Gattung üben' },
  trainMembers_one: 'Diese Art üben',
  trainMembers_other: '{{count}} Arten üben',
};
