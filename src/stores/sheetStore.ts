import { create } from 'zustand';

/** While a sheet is open, the screens behind it are hidden from screen readers. */
export const useSheetStore = create<{ openSheetCount: number }>(() => ({ openSheetCount: 0 }));

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(): () => void {
  const changeCount = (change: number) =>
    useSheetStore.setState(({ openSheetCount }) => ({ openSheetCount: openSheetCount + change }));
  changeCount(1);
  return () => changeCount(-1);
}
