import { createContext } from 'react';

/** True for content inside a sheet. */
export const IsInSheetContext = createContext(false);
