import { useIsCompactWindow } from '@/hooks/use-is-compact-window';

import { Button, type ButtonProps } from './button';

/** One of a row of buttons that share its width. A compact window has no room for the icon. */
export function ToolbarButton({ icon, ...buttonProps }: Omit<ButtonProps, 'size' | 'style'>) {
  const isCompactWindow = useIsCompactWindow();

  return (
    <Button
      variant="secondary"
      size="medium"
      icon={isCompactWindow ? undefined : icon}
      style={{ flexGrow: 1 }}
      {...buttonProps}
    />
  );
}
