import { object, string } from 'yup';

export interface OwnList {
  id: string;
  name: string;
  speciesIds: number[];
  createdAt: string;
}

export const MAX_LIST_NAME_LENGTH = 40;

export type ListNameError = 'required' | 'tooLong' | 'taken';

// Upper case, because only that direction folds ß into ss.
function foldListName(name: string): string {
  return name.trim().normalize('NFC').toUpperCase();
}

/** The schema's messages are `ListNameError` codes. It counts code points, as the user does. */
export function createListNameSchema(otherLists: readonly OwnList[]) {
  const takenNames = new Set(otherLists.map(({ name }) => foldListName(name)));
  return object({
    name: string()
      .trim()
      .required('required')
      .test('length', 'tooLong', (name) => Array.from(name).length <= MAX_LIST_NAME_LENGTH)
      .test('unique', 'taken', (name) => !takenNames.has(foldListName(name))),
  });
}
