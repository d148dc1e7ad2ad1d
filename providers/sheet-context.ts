import { createContext } from 'react';

/** True for content inside a sheet. */
export const IsInSheetContext = createContext(false);

interface SheetStack {
  topSheetId?: string;
  /** Records a sheet as open. Returns the function that removes it. */
  pushSheet: (sheetId: string) => () => void;
}

export const SheetStackContext = createContext<SheetStack>({
  pushSheet: () => {
    throw new Error('Sheet requires a SheetHost ancestor');
  },
});
