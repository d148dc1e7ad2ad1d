import { useCallback, useState } from 'react';

/** The open state of a sheet or an expandable row. */
export function useDisclosure() {
  const [isOpen, setIsOpen] = useState(false);
  const open = useCallback(() => setIsOpen(true), []);
  const close = useCallback(() => setIsOpen(false), []);
  const toggle = useCallback(() => setIsOpen((wasOpen) => !wasOpen), []);
  return { isOpen, open, close, toggle };
}
