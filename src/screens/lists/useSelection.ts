import { useState } from 'react';

export interface Selection {
  selectedIds: ReadonlySet<number>;
  /** Selects all of `ids`, or deselects them if all are selected. */
  toggleIds: (ids: number[]) => void;
  clearSelection: () => void;
}

export function useSelection(): Selection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<number>>(new Set());
  const toggleIds = (ids: number[]) =>
    setSelectedIds((previousIds) => {
      const isDeselecting = ids.every((id) => previousIds.has(id));
      const nextIds = new Set(previousIds);
      ids.forEach((id) => (isDeselecting ? nextIds.delete(id) : nextIds.add(id)));
      return nextIds;
    });
  return { selectedIds, toggleIds, clearSelection: () => setSelectedIds(new Set()) };
}
