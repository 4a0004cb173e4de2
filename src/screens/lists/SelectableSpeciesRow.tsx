import { SpeciesRow } from '~/components/SpeciesRow';
import type { Species } from '~/domain/catalog';

import { CheckMark } from './CheckMark';

interface SelectableSpeciesRowProps {
  species: Species;
  isChecked: boolean;
  onPress: () => void;
}

export function SelectableSpeciesRow(props: SelectableSpeciesRowProps) {
  return <SpeciesRow {...props} trailing={<CheckMark isChecked={props.isChecked} />} />;
}
