import { createContext, use } from 'react';

/** True for content inside a sheet. */
export const IsInSheetContext = createContext(false);

/** Resolves to false when the user chooses to keep editing. */
export type CloseRequest = () => Promise<boolean>;

interface SheetStack {
  topSheetId?: string;
  /** Records a sheet as open. Returns the function that removes it. */
  pushSheet: (sheetId: string, requestClose: CloseRequest) => () => void;
  /** Closes the open sheets from the top. One with unsaved changes asks first. */
  closeSheets: CloseRequest;
}

export const SheetStackContext = createContext<SheetStack | null>(null);

export function useSheetStack(): SheetStack {
  const sheetStack = use(SheetStackContext);
  if (!sheetStack) throw new Error('useSheetStack requires a SheetStack ancestor');
  return sheetStack;
}
