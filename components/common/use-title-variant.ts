import type { TextVariant } from '@/config/theme';
import { useIsCompactWindow } from '@/hooks/use-is-compact-window';

const MAX_LARGE_TITLE_LENGTH = 36;

export function isLongTitle(title: string): boolean {
  return title.length > MAX_LARGE_TITLE_LENGTH;
}

/** A long event title is set smaller, so that the time and place stay on the first screen. */
export function useTitleVariant(title: string): TextVariant {
  const longTitleVariant = useIsCompactWindow() ? 'subheading' : 'heading';
  return isLongTitle(title) ? longTitleVariant : 'title';
}
