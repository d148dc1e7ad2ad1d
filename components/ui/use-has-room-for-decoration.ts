import { useIsCompactWindow } from '@/hooks/use-is-compact-window';

import { useIsLargeText } from './use-is-large-text';

/** False where avatars and full-size pictures would take the width that the text needs. */
export function useHasRoomForDecoration(): boolean {
  const isCompactWindow = useIsCompactWindow();
  const isLargeText = useIsLargeText();
  return !isCompactWindow && !isLargeText;
}
