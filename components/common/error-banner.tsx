import { Banner } from '@/components/ui/banner';
import type { LabeledAction } from '@/components/ui/pressable';
import { useErrorMessage } from '@/hooks/use-error-message';

/** Renders nothing while `error` is null. */
export function ErrorBanner({ error, action }: { error: Error | null; action?: LabeledAction }) {
  const getErrorMessage = useErrorMessage();
  if (!error) return null;

  return (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
