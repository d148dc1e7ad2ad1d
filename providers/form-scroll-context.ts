import { createContext, type RefObject } from 'react';
import type { View } from 'react-native';

/** Scrolls the enclosing screen to `view`. Null outside a scrolling screen. */
export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The `submitCount` for which the enclosing form has already scrolled to an error. */
export const ScrolledSubmitCountContext = createContext<RefObject<number> | null>(null);
